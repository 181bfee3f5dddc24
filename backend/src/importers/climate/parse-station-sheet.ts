import { text } from 'node:stream/consumers';

import { MONTHS } from '@vadrouille/domain/climate/climate';

import { ImportError } from '../../infrastructure/import-error';
import { parseOrThrow } from '../files/field-schemas';
import { readText } from '../files/read-text';
import { type NormalsRow, normalsRowSchema } from './station';

const STATION_LINE = /Indicatif : (\w+), alt : (-?\d+) ?m, lat : (\S+), lon : ([^;\s]+)/;

/** The legend that follows the last table. */
const LEGEND = 'donnée manquante';

/** Parses degrees, minutes and seconds such as 4°09'38"O, where O is west. */
function parseAngle(angle = ''): number | string {
  const match = /^(\d+)°(\d+)'(\d+)"([NSEO])$/.exec(angle);
  if (!match) return angle;
  const degrees = Number(match[1]) + Number(match[2]) / 60 + Number(match[3]) / 3600;
  return match[4] === 'S' || match[4] === 'O' ? -degrees : degrees;
}

/** Returns the months of the first row of values from `title` on, within the same paragraph. */
function findMonthlyValues(lines: readonly string[], title: string): string[] {
  const titleIndex = lines.findIndex((line) => line.startsWith(title));
  for (let index = titleIndex; /[^;\s]/.test(lines[index] ?? ''); index++) {
    const line = lines[index] as string;
    if (line.startsWith('Données non disponibles')) break;
    const cells = line.split(';').map((cell) => cell.trim());
    const values = cells.slice(1, cells.findLastIndex(Boolean) + 1);
    if (values.length === 0) continue;
    if (values.length !== MONTHS.length + 1) {
      throw new ImportError(
        `line ${index + 1} has ${values.length} values, expected 12 months and the year`,
      );
    }
    // A dot is zero, and a dash is a missing value.
    return values.map((value) => (value === '.' ? '0' : value.replace(/^-$/, '')));
  }
  return [];
}

/** Reads a Météo-France "fiche climatologique" (FICHECLIM_<id>.data). */
export async function parseStationSheet(path: string): Promise<NormalsRow[]> {
  const content = (await text(readText(path))).normalize().replace(/[^\S\r\n]+/g, ' ');
  const station = STATION_LINE.exec(content);
  if (!station) throw new ImportError('not a station sheet: no "Indicatif, alt, lat, lon" line');
  if (!content.includes(LEGEND)) throw new ImportError(`truncated sheet: no "${LEGEND}" legend`);

  const lines = content.split(/\r\n|\n|\r/).map((line) => line.trim());
  const columns = Object.entries({
    tmax_c: 'Température maximale (Moyenne',
    tmin_c: 'Température minimale (Moyenne',
    rain_mm: 'Précipitations : Hauteur moyenne mensuelle',
    rain_days: 'Rr >= 1 mm',
    sunshine_h: "Durée d'insolation (Moyenne",
    wind_ms: 'Vitesse du vent moyenné sur 10 mn',
  }).map(([column, title]) => [column, findMonthlyValues(lines, title)] as const);

  return MONTHS.map((month) => {
    const fields = {
      station_id: station[1],
      alt_m: station[2],
      lat: parseAngle(station[3]),
      lon: parseAngle(station[4]),
      month,
      ...Object.fromEntries(columns.map(([column, values]) => [column, values[month - 1]])),
    };
    return parseOrThrow(normalsRowSchema, fields, `month ${month}`);
  });
}
