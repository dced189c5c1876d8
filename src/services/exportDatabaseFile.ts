import type {Attachment} from '../ports/delivery';
import type {Dependencies} from '../ports/dependencies';
import {runInTemporaryDirectory} from './temporaryFiles';

const COPY_NAME = 'counterfoil-data.sqlite';

/**
 * Passes a copy of the database file to `deliverFile`, and only reads the
 * original. Takes `Dependencies`, because an unusable database has no `ServiceContext`.
 */
export function exportDatabaseFile<Outcome>(
  dependencies: Dependencies,
  deliverFile: (copy: Attachment) => Promise<Outcome>,
): Promise<Outcome> {
  const {database, fileSystem} = dependencies;
  return runInTemporaryDirectory(dependencies, async directory => {
    const path = `${directory}/${COPY_NAME}`;
    await fileSystem.copyFile(database.filePath, path);
    return deliverFile({
      path,
      name: COPY_NAME,
      mimeType: 'application/octet-stream',
    });
  });
}
