export type ReconcileQueries = object;
