export const boardSchema = `select 1`;
