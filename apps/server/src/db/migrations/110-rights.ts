export const rightsSchema = `select 1`;
