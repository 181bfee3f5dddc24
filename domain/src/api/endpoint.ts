import { z } from 'zod';

/**
 * Who may call an endpoint. Each rule narrows the one before it.
 * - `visitor`: anyone. An invalid token is ignored.
 * - `account`: any valid session.
 * - `explorer`: a user with a complete profile who is not suspended.
 * - `moderator`: an explorer with the moderator role.
 */
export type AccessRule = 'visitor' | 'account' | 'explorer' | 'moderator';

interface EndpointDefinition {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Each `:name` is a property of `params`. */
  path: string;
  access: AccessRule;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The status of a success. Defaults to 200. */
  status?: 201 | 204;
  /** Omitted for status 204, and for a reply that is not JSON. */
  reply?: z.ZodType;
}

export interface Endpoint extends EndpointDefinition {
  /** The entry's key, which is unique in the whole table. */
  name: string;
}

/** The value that the schema `Part` of `Entry` outputs, or undefined without that schema. */
export type Parsed<Entry, Part extends 'params' | 'query' | 'body' | 'reply'> =
  Entry extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

export const idParamsSchema = z.object({ id: z.guid().toLowerCase() });

export function defineEndpoints<const Table extends Record<string, EndpointDefinition>>(
  table: Table,
): { [Name in keyof Table]: Table[Name] & { name: Name } } {
  const entries = Object.entries(table).map(([name, entry]) => [name, { ...entry, name }]);
  return Object.fromEntries(entries) as ReturnType<typeof defineEndpoints<Table>>;
}

/** Replaces each `:name` of the path with its URL-encoded value in `params`. */
export function buildPath<Entry extends Endpoint>(
  { path }: Entry,
  params: Parsed<Entry, 'params'>,
): string {
  const values = new Map<string, unknown>(Object.entries(params ?? {}));
  return path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(String(values.get(name))));
}
