import { z } from 'zod';

import { createPageSchema, type Page, pageQuerySchema } from '../http/pagination';

/**
 * The access level of an endpoint. Each rule narrows the one before it.
 * - `visitor`: anyone. An invalid token is ignored.
 * - `account`: any valid session.
 * - `explorer`: a user with a complete profile who is not suspended.
 * - `moderator`: an explorer with the moderator role.
 */
export type AccessRule = 'visitor' | 'account' | 'explorer' | 'moderator';

type Method = 'GET' | 'HEAD' | 'POST' | 'PATCH' | 'DELETE';

interface EndpointDefinition {
  /** The method and the path, in which each `:name` is a property of `params`. */
  route: `${Method} /${string}`;
  access: AccessRule;
  /** Defaults to `idParamsSchema` for a path with `:id`. */
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The status of a success. Defaults to 200. */
  status?: 201 | 204;
  /** Omitted for status 204, and for a binary file. */
  reply?: z.ZodType;
  /** `body` describes the text fields of a form, which also has a `file`. */
  isMultipart?: true;
  /** `reply` describes a text that is not JSON. */
  isText?: true;
}

export interface Endpoint extends EndpointDefinition {
  /** The entry's key, which is unique in the whole table. */
  name: string;
  method: Method;
  path: string;
}

/** The value that the schema `Part` of `Entry` outputs, or undefined without that schema. */
export type Parsed<Entry, Part extends 'params' | 'query' | 'body' | 'reply'> =
  Entry extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

export const idParamsSchema = z.object({ id: z.guid().toLowerCase() });

/** Defines a cursor-paginated list that has no other query parameter. */
export function defineList<Route extends `GET /${string}`, Access extends AccessRule, Item>(
  route: Route,
  access: Access,
  itemSchema: z.ZodType<Item>,
): { route: Route; access: Access; query: typeof pageQuerySchema; reply: z.ZodType<Page<Item>> } {
  return { route, access, query: pageQuerySchema, reply: createPageSchema(itemSchema) };
}

type DefaultParams<Definition> = Definition extends {
  route: `${string}/:id${string}`;
  params?: undefined;
}
  ? { params: typeof idParamsSchema }
  : unknown;

export function defineEndpoints<const Table extends Record<string, EndpointDefinition>>(
  table: Table,
): {
  [Name in keyof Table]: Table[Name] &
    DefaultParams<Table[Name]> &
    Pick<Endpoint, 'name' | 'method' | 'path'>;
} {
  const entries = Object.entries(table).map(([name, definition]) => {
    const [method, path] = definition.route.split(' ');
    const params = definition.route.includes('/:id') ? idParamsSchema : undefined;
    return [name, { name, method, path, params, ...definition }];
  });
  return Object.fromEntries(entries);
}

/** Replaces each `:name` of the path with its URL-encoded value in `params`. */
export function buildPath<Entry extends Endpoint>(
  { path }: Entry,
  params: Parsed<Entry, 'params'>,
): string {
  const values = new Map<string, unknown>(Object.entries(params ?? {}));
  return path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(String(values.get(name))));
}
