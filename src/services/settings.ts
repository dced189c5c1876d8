import {getDefaultSettings} from '../domain/defaultSettings';
import type {Settings} from '../domain/model';
import type {LedgerRepository} from '../ports/ledgerRepository';
import type {ServiceContext} from './serviceContext';

/** Runs inside the caller's read or transaction. */
export async function getSettings(
  context: ServiceContext,
  repository: LedgerRepository,
): Promise<Settings> {
  return (
    (await repository.findSettings()) ?? getDefaultSettings(context.locale)
  );
}

export function readSettings(context: ServiceContext): Promise<Settings> {
  return context.storage.runRead(({repository}) =>
    getSettings(context, repository),
  );
}

/** Resolves to the saved settings. */
export function updateSettings(
  context: ServiceContext,
  changes: Partial<Settings>,
): Promise<Settings> {
  return context.storage.runInTransaction(async ({repository}) => {
    const settings = {...(await getSettings(context, repository)), ...changes};
    await repository.saveSettings(settings);
    return settings;
  });
}
