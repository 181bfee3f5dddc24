import { createFieldEncoder, listGridPoints } from '../../dev/server/forecast/field-encoder';

/** From 5° E, 46° N to 7° E, 45° N. */
export const ALPS_GRID = {
  firstLon: 5,
  firstLat: 46,
  lonStep: 0.25,
  latStep: -0.25,
  columnCount: 9,
  rowCount: 5,
};

export function listHours(lastHour: number, intervalHours = 3) {
  return Array.from({ length: lastHour / intervalHours + 1 }, (_, index) => index * intervalHours);
}

/**
 * Encodes a run. A value of `fields` or `constants` is a number, a function of the hour and the
 * point, or undefined to leave the field out. A name such as `u@850` has a pressure level in hPa.
 */
export function createRunMessages({
  model = 'ifs',
  runTime = '2027-07-13T12:00Z',
  isDemo = false,
  grid = ALPS_GRID,
  hours = listHours(60),
  fields = {},
  constants = {},
} = {}) {
  const encodeField = createFieldEncoder({ model, runTime: new Date(runTime), isDemo }, grid);
  const points = listGridPoints(grid);
  const encodeStep = (valueByName, hour) =>
    Object.entries(valueByName)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => {
        const values = points.map((point) =>
          typeof value === 'function' ? value(hour, point) : value,
        );
        const [shortName, levelHpa] = name.split('@');
        const overrides = levelHpa && { level: levelHpa * 100 };
        return { name, hour, bytes: encodeField(shortName, hour, values, overrides) };
      });
  const stepFields = { '2t': 293.15, '10u': 3, '10v': -4, tp: 0, tcc: 50, ...fields };
  return [
    ...encodeStep({ h: 0, lsm: 1, ...constants }, 0),
    ...hours.flatMap((hour) => encodeStep(stepFields, hour)),
  ];
}

export function concatenateMessages(messages) {
  return Buffer.concat(messages.map(({ bytes }) => bytes));
}

export function createRunFile(options?: Parameters<typeof createRunMessages>[0]) {
  return concatenateMessages(createRunMessages(options));
}
