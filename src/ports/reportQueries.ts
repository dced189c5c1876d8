export type ReportQueries = object;
