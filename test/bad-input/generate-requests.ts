import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';
import { shuffler } from 'd3-array';

import { createRandom } from '../../bench/harness/random';
import { listBadValues, MALFORMED_BODIES } from './bad-values';

const VALID_TEXT = 'Lac Vert';

/** Valid values that a schema alone does not give. They select the place of `insertActivity`. */
const VALID_VALUES = {
  lon: 6.15,
  lat: 45.9,
  near: '6.15,45.9',
  from: '6.15,45.9',
  to: '6.16,45.9',
  bbox: '6.1499,45.8999,6.1501,45.9001',
  z: 16,
  x: 33_887,
  y: 23_341,
  zoom: 14,
  category: 'lake',
  email: 'camille@example.org',
  code: '123456',
  cursor: undefined,
  gpx: undefined,
};

/** Returns a seeded generator of valid values. An id is a `<name>` placeholder. */
function createValueGenerator(seed: number) {
  const { pickItem, getFraction } = createRandom(seed);
  return function createValue(schema, name: string) {
    const alternatives = schema.anyOf ?? schema.oneOf;
    if (alternatives) return createValue(pickItem(alternatives), name);
    if (schema.enum) return pickItem(schema.enum);
    if (schema.type === 'array') {
      if (name === 'bbox') return VALID_VALUES.bbox.split(',').map(Number);
      const items = schema.prefixItems ?? Array(schema.minItems || 1).fill(schema.items);
      return items.map((item) => createValue(item, name));
    }
    if (schema.type === 'object') {
      const properties = Object.entries(schema.properties ?? {});
      // Optional fields can exclude each other, so an object gets about one.
      return Object.fromEntries(
        properties
          .filter(
            ([key]) => schema.required?.includes(key) || getFraction() < 1 / properties.length,
          )
          .map(([key, property]) => [key, createValue(property, key)]),
      );
    }
    if (name in VALID_VALUES) return VALID_VALUES[name];
    if (schema.format === 'uuid') return `<${name}>`;
    if (schema.format === 'date-time') return new Date().toISOString();
    if (schema.format === 'date') return new Date().toISOString().slice(0, 10);
    if (schema.type === 'string') return schema.pattern ? '2025-06' : VALID_TEXT;
    if (schema.type === 'boolean') return pickItem([true, false]);
    return schema.type === 'null' ? null : (schema.default ?? Math.max(schema.minimum ?? 1, 1));
  };
}

function createParameterSchema(parameters, location: string) {
  const members = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(members.map(({ name, schema }) => [name, schema])),
    required: members.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Lists the inputs for an OpenAPI operation: a valid one, then a sample with one bad part each. */
export function generateInputs({ parameters = [], requestBody }, seed: number, sampleSize: number) {
  const createValue = createValueGenerator(seed);
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const properties = {
    params: createParameterSchema(parameters, 'path'),
    query: createParameterSchema(parameters, 'query'),
    ...(content && { body: content.schema }),
  };
  const schema = { type: 'object', properties, required: Object.keys(properties) };
  const isRecord = (value) => value?.constructor === Object && !Object.hasOwn(value, 'toString');
  const [validInput, ...inputs] = [
    createValue(schema, ''),
    ...listBadValues(schema, '', createValue),
  ]
    .filter((input) => isRecord(input?.params) && isRecord(input.query))
    .map((input) => ({ ...input, contentType }));
  const malformedInputs = MALFORMED_BODIES.map(([contentType, rawBody]) => ({
    ...validInput,
    contentType,
    rawBody,
  }));
  const sample = shuffler(createSeededRandom(seed))(inputs).slice(0, sampleSize);
  return [validInput, ...sample, ...(content ? malformedInputs : [])];
}

function formatValue(value: unknown) {
  return typeof value === 'string' ? value : JSON.stringify(value ?? null);
}

/** A lone surrogate has no UTF-8 encoding, so it becomes an invalid byte sequence. */
function encodeValue(value: unknown) {
  return encodeURIComponent(formatValue(value).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

function createForm(body, image: Buffer) {
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    const isFile = name === 'file' && typeof value === 'string';
    form.append(
      name,
      isFile ? new Blob([value === VALID_TEXT ? image : value]) : formatValue(value),
    );
  }
  return form;
}

/** Converts `input` to the options of `server.inject`. `getId` resolves each id placeholder. */
export function createRequest(
  path: string,
  { rawBody, contentType, ...input },
  getId,
  image: Buffer,
) {
  const resolveIds = (value, idName: string) =>
    JSON.parse(
      JSON.stringify(value ?? null).replace(
        /"<(\w+)>"/g,
        (_match, name) => `"${getId(name === 'id' ? idName : name, value)}"`,
      ),
    );
  const params = resolveIds(input.params, /(\w+)\/\{id\}/.exec(path)?.[1] ?? 'id');
  const query = Object.entries(resolveIds(input.query, 'id')).map(
    ([name, value]) => `${name}=${encodeValue(value)}`,
  );
  const url = `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(params[name]))}?${query.join('&')}`;
  if (!contentType) return { url };
  const headers = { 'content-type': contentType };
  if (rawBody !== undefined) return { url, headers, payload: rawBody };
  const body = resolveIds(input.body, 'id');
  if (contentType === 'multipart/form-data') return { url, payload: createForm(body, image) };
  return {
    url,
    headers,
    payload: JSON.stringify(body?.gpx ? { ...body, category: 'trail' } : body),
  };
}
