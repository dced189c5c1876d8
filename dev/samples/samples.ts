import type {Database, SqlJsStatic} from 'sql.js';
import type {ServiceContext} from '../../src/services/serviceContext';
import {seedExtremeSample} from './extremeSample';
import {seedLargeSample} from './largeSample';
import {seedStudioSample} from './studioSample';

export interface Sample {
  createDatabaseFile?(sqlJs: SqlJsStatic): Uint8Array;
  /** For pragmas that belong to the connection, not to the file. */
  configureConnection?(database: Database): void;
  seedFiles?(context: ServiceContext): Promise<void>;
}

const SAMPLES: Record<string, Sample> = {
  studio: {seedFiles: seedStudioSample},
  large: {seedFiles: seedLargeSample},
  extreme: {seedFiles: seedExtremeSample},
  corrupt: {createDatabaseFile: () => new Uint8Array(4096).fill(0xff)},
  full: {
    configureConnection: database => database.run('PRAGMA max_page_count = 1'),
  },
  newer: {
    createDatabaseFile: sqlJs =>
      new sqlJs.Database().run('PRAGMA user_version = 999').export(),
  },
};

export function getSample(name: string): Sample {
  const sample = SAMPLES[name];
  if (!sample) {
    throw new RangeError(
      `sample must be one of ${Object.keys(SAMPLES).join(', ')}, received "${name}"`,
    );
  }
  return sample;
}
