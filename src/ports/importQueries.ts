export type ImportQueries = object;
