/**
 * Every table, by name. The `*.tables.ts` file of a table's owner adds it by module augmentation.
 * Queries use camelCase, which Kysely maps to the snake_case of the SQL.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables {}
