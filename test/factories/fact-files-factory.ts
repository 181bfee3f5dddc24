import { formatFeatures } from './data-directory-factory';

const SITE_COLUMN = "Code unique d'identification du site de baignade";

function encodeMinistryCsv(rows) {
  return Buffer.from(rows.map((row) => `${row.join(';')}\r\n`).join(''), 'latin1');
}

/** Each row is a year, a site's code and a class. */
export function encodeBathingClasses(rows) {
  return encodeMinistryCsv([['Saison balnéaire', SITE_COLUMN, 'Classement'], ...rows]);
}

/** Each row is a site's code, a type of event and its two dates. */
export function encodeBathingSeasons(rows) {
  return encodeMinistryCsv([
    ['Région', SITE_COLUMN, "Type d'événement", 'Date de début', 'Date de fin'],
    ...rows.map((row) => ['Bretagne', ...row]),
  ]);
}

/** Each row is an INSEE code, a name and a box. */
export function formatCommuneOutlines(rows) {
  return formatFeatures(
    rows.map(([code, nom, [west, south, east, north]]) => ({
      properties: { code, nom },
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            [west, south],
            [east, south],
            [east, north],
            [west, north],
            [west, south],
          ],
        ],
      },
    })),
  );
}

export function formatAmenities(amenities) {
  return formatFeatures(
    amenities.map(({ lon, lat, ...properties }) => ({
      properties,
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );
}
