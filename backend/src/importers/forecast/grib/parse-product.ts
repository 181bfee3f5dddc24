import { assertSectionLength, findSection, readSignedInteger } from './sections';

const PRODUCT_TEMPLATE = { instant: 0, interval: 8 };

/** Code table 4.4. */
const SECONDS_BY_TIME_UNIT: Record<number, number> = {
  0: 60,
  1: 3600,
  2: 86_400,
  10: 10_800,
  11: 21_600,
  12: 43_200,
  13: 1,
};

export interface GribProduct {
  /** The originating centre, from common code table C-11. */
  center: number;
  generatingProcess: number;
  /** Code table 1.3. */
  productionStatus: number;
  referenceTime: Date;
  /** `discipline/category/number`. */
  parameter: string;
  /** Code table 4.5. */
  surfaceType: number;
  /** In the unit of `surfaceType`. Meaningless for a surface that has no unit. */
  level: number;
  /** Code table 4.10. Null for an instantaneous value. */
  statistic: number | null;
  /** Hours after `referenceTime`. Both are equal for an instantaneous value. */
  startHour: number;
  endHour: number;
}

/** Reads a time unit followed by a 32-bit count of it. */
function readHours(section: Buffer, offset: number): number {
  const unit = section.readUInt8(offset);
  const unitSeconds = SECONDS_BY_TIME_UNIT[unit];
  if (unitSeconds === undefined) throw new Error(`time unit ${unit} is not supported`);
  return (readSignedInteger(section, offset + 1, 4) * unitSeconds) / 3600;
}

function readReferenceTime(identification: Buffer): Date {
  const [month, day, ...timeParts] = [...identification.subarray(14, 19)].map((value) =>
    String(value).padStart(2, '0'),
  );
  const text = `${identification.readUInt16BE(12)}-${month}-${day}T${timeParts.join(':')}.000Z`;
  const time = new Date(text);
  if (time.toJSON() !== text) throw new Error(`reference time (${text}) is invalid`);
  return time;
}

/** Returns `discipline/category/number`, which every product template has at the same offset. */
export function readParameter(message: Buffer): string {
  const section = findSection(message, 4, 11);
  return `${message[6]}/${section[9]}/${section[10]}`;
}

/** Parses sections 1 and 4, with product definition template 4.0 or 4.8. */
export function parseProduct(message: Buffer): GribProduct {
  const identification = findSection(message, 1, 21);
  const section = findSection(message, 4, 9);
  const template = section.readUInt16BE(7);
  if (!Object.values(PRODUCT_TEMPLATE).includes(template)) {
    throw new Error(`product definition template 4.${template} is not supported`);
  }
  const isInterval = template === PRODUCT_TEMPLATE.interval;
  assertSectionLength(section, isInterval ? 58 : 34);
  const startHour = readHours(section, 17);
  return {
    center: identification.readUInt16BE(5),
    generatingProcess: section.readUInt8(13),
    productionStatus: identification.readUInt8(19),
    referenceTime: readReferenceTime(identification),
    parameter: readParameter(message),
    surfaceType: section.readUInt8(22),
    level: section.readUInt32BE(24) / 10 ** readSignedInteger(section, 23, 1),
    statistic: isInterval ? section.readUInt8(46) : null,
    startHour,
    endHour: isInterval ? startHour + readHours(section, 48) : startHour,
  };
}
