export type SupportTables = object;
