import type {ServiceContext} from './serviceContext';

/** Returns a function that maps each id to a new one, the same on every call, so that copied records stay linked. */
export function createIdMapper(
  context: ServiceContext,
): (id: string) => string {
  const newIds = new Map<string, string>();
  return id => {
    const newId = newIds.get(id) ?? context.generateId();
    newIds.set(id, newId);
    return newId;
  };
}
