export const supportSchema = `select 1`;
