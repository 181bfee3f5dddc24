const UUID = '00000000-0000-4000-8000-000000000000';

const WRONG_TYPES = [undefined, null, true, [[]], { toString: 1 }];
const NUMBERS = [0, -1, 0.5, 5e-324, 1e-50, 2 ** 31, 2 ** 53 - 1, -1e308, 'NaN', '1e999', ''];
const IDS = [UUID, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', `${UUID}\0`, '%'];
const TEXTS = [
  ...['', ' \n', 'Lac\0Vert', 'Lac \ud83d Vert', '\udc00', '\u0301\u200b\u202e', '🏔️'.repeat(20)],
  ...['l\'a\\ & !(b:* | "%_', '__proto__', 'constructor', 'ﷺ'.repeat(60), 'a'.repeat(3000)],
];
const DATES = ['0000-01-01', '0001-01-01', '2027-02-30', '9999-12-31', '+275760-09-13'];
const TIMES = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  ...[
    '9999-12-31T23:59:59-23:59',
    '2026-06-30T23:59:60Z',
    `2026-01-01T00:00:00.${'9'.repeat(200)}Z`,
  ],
];
const POINTS = ['0,0', '180,90', '-180,-90', '-173.85,-45.9', '5e-324,1e-50', '1e999,0', ',', '1'];
const BOXES = [
  ...['-180,-90,180,90', '6,45,6,45', '7,46,6,45', '0,0,5e-324,5e-324', '179.999,89.999,180,90'],
  ...['-1e308,0,1e308,1', ',,,', '1,2,3'],
];
const GPX_FILES = [
  '<gpx',
  '<!DOCTYPE gpx [<!ENTITY a "&a;">]><gpx>&a;</gpx>',
  '<gpx><trk><trkseg><trkpt lat="NaN" lon="1e999"/></trkseg></trk></gpx>',
  '<gpx><rte><rtept lat="45.9" lon="6.15"><ele>1e308</ele></rtept><rtept lat="45.91" lon="6.15"><ele>-1e308</ele></rtept></rte></gpx>',
];

const SORT_VALUES = [-1, 0.5, 5e-324, 2 ** 53 - 1, 1e308];
const CURSORS = [
  ...[null, [], ['\0', UUID]],
  ...TIMES.map((time) => [time, UUID]),
  ...SORT_VALUES.flatMap((value) => [[value], [value, UUID], [[value, UUID]], [value, '\0']]),
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

/** Fields whose syntax their schema does not describe. */
const VALUES_BY_NAME = {
  cursor: CURSORS,
  bbox: BOXES,
  near: POINTS,
  from: POINTS,
  to: POINTS,
  gpx: GPX_FILES,
};

function listStringValues({ format, pattern, enum: members, maxLength }, name: string) {
  if (members) return ['', '__proto__'];
  if (format === 'uuid') return IDS;
  if (format === 'date-time') return TIMES;
  if (format === 'date') return DATES;
  if (name in VALUES_BY_NAME) return ['\0', ...VALUES_BY_NAME[name]];
  const months = pattern ? DATES.map((date) => date.slice(0, -3)) : [];
  return [...TEXTS, ...months, 'É'.repeat(maxLength ?? 1)];
}

/** Lists invalid and borderline values of `schema`. `createValue` supplies their valid parts. */
export function listBadValues(schema, name: string, createValue): unknown[] {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives)
    return alternatives.flatMap((member) => listBadValues(member, name, createValue));
  switch (schema.type) {
    case 'object':
      return Object.entries(schema.properties ?? {})
        .flatMap(([key, property]) =>
          listBadValues(property, key, createValue).map((value) => ({
            ...createValue(schema, name),
            [key]: value,
          })),
        )
        .concat(WRONG_TYPES);
    case 'array': {
      const [first, ...rest] = createValue(schema, name);
      const items = listBadValues(schema.prefixItems?.[0] ?? schema.items, name, createValue);
      const boxes = name === 'bbox' ? BOXES.map((box) => box.split(',').map(Number)) : [];
      const repetitions = [0, 2, 1000].map((length) => Array(length).fill(first));
      return [...WRONG_TYPES, ...boxes, ...repetitions, ...items.map((item) => [item, ...rest])];
    }
    case 'integer':
    case 'number':
      return [...new Set([...WRONG_TYPES, ...NUMBERS, schema.minimum, schema.maximum])];
    case 'string':
      return [...WRONG_TYPES, ...listStringValues(schema, name)];
    default:
      return WRONG_TYPES;
  }
}

export const FILE_PART =
  '--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
const JSON_PART =
  '--part\r\nContent-Disposition: form-data; name="id"\r\nContent-Type: application/json\r\n\r\n';

/** Pairs of a content type and a body that does not conform to it. */
export const MALFORMED_BODIES = [
  ...['{"a":', '{"__proto__":{}}', '['.repeat(9999) + ']'.repeat(9999), Buffer.from([0xff, 0])].map(
    (body) => ['application/json', body],
  ),
  ...['', FILE_PART, `${FILE_PART}\r\n--part--`, `${JSON_PART}{\r\n--part--`, '--part\r\n\0'].map(
    (body) => ['multipart/form-data; boundary=part', body],
  ),
  ...['multipart/form-data', 'text/plain', ';'].map((contentType) => [contentType, 'a']),
];
