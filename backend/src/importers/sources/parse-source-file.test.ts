import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import {
  createDataFile,
  formatFeatures,
  formatPlaceGeoJson,
} from '../../../../test/factories/data-directory-factory';
import { parseSourceFile } from './parse-source-file';

const CASTLE = { id: 'test:1', name: 'Château d’Ussé', category: 'castle', lat: 47.25, lon: 0.29 };
const BEACH = { id: 'test:2', name: 'Plage du Sillon', category: 'beach', lat: 48.66, lon: -2.01 };
const CLEAN_CSV = `id,name,category,lat,lon
test:1,Château d’Ussé,castle,47.25,0.29
test:2,Plage du Sillon,beach,48.66,-2.01
`;
const CLEAN_GEOJSON = formatPlaceGeoJson([CASTLE, BEACH]);
const LINE = {
  type: 'LineString',
  coordinates: [
    [6, 45, 900],
    [6, 45.0005, 910],
  ],
};

async function parseText(fileName, content) {
  return parseSourceFile(await createDataFile(fileName, content));
}

async function parseRecords(fileName, content) {
  const { rows } = await parseText(fileName, content);
  return rows.map((row) => ('record' in row ? row.record : row));
}

describe('CSV', () => {
  it.each(
    Object.entries({
      'no variation': CLEAN_CSV,
      'a byte order mark': `\uFEFF${CLEAN_CSV}`,
      'CRLF line ends': CLEAN_CSV.replaceAll('\n', '\r\n'),
      'no final line end': CLEAN_CSV.trimEnd(),
      tabs: CLEAN_CSV.replaceAll(',', '\t'),
      'semicolons and decimal commas': CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ','),
      'quoted cells': CLEAN_CSV.replace(/[^,\n]+/g, '"$&"'),
      'a title row': `Lieux; export de mai\n\n${CLEAN_CSV}`.replaceAll('\n', '\r\n'),
      'blank rows': CLEAN_CSV.replaceAll('\n', '\n\n,,,,\n'),
      'other header case': CLEAN_CSV.replace('id,name,category,lat', 'ID, Name ,CATEGORY,Lat'),
    }),
  )('reads a file with %s', async (_title, content) => {
    expect(await parseRecords('places.csv', content)).toEqual([CASTLE, BEACH]);
  });

  it('converts lists, booleans and numbers', async () => {
    const [record] = await parseRecords(
      'places.csv',
      'id,name,category,lat,lon,marketWeekdays,labels,privately_owned,elevationM,commune,departmentCode\n' +
        'test:1,Marché,market,45,6,"3,6",unesco|grand_site,FAUX,1 363,,6\n',
    );
    expect(record).toMatchObject({
      marketWeekdays: [3, 6],
      labels: ['unesco', 'grand_site'],
      privatelyOwned: false,
      elevationM: 1363,
      departmentCode: '06',
    });
  });

  it.each([
    ['test:3,Lac Vert,pond,45,6', 'invalid_row', 'category ("pond")'],
    ['test:3,Lac Vert,lake,north,6', 'invalid_row', 'lat ("north")'],
    ['test:3,Lac Vert,lake,45,', 'invalid_row', 'lon is missing'],
    [',Lac Vert,lake,45,6', 'invalid_row', 'id is missing'],
    ['test:3,Lac Vert,lake,45,5,6,2', 'invalid_row', '7 values for 5 columns'],
    ['test:3,Lac Vert,lake,,', 'missing_position', 'lat and lon are missing'],
  ])('rejects only the row %s', async (line, reason, message) => {
    expect(await parseRecords('places.csv', `${CLEAN_CSV}${line}\n`)).toMatchObject([
      CASTLE,
      BEACH,
      { position: 'row 4', reason, message: expect.stringContaining(message) },
    ]);
  });

  it.each([
    'Identifiant;Latitude;Longitude;Nom officiel;Ville;Atout\nM1;48.9;7.9;musée du Grès;Hatten;Poteries\n',
    'Identifiant;Nom_officiel;Ville;Atout;Coordonnees\nM1;musée du Grès;Hatten;Poteries;48.9, 7.9\n',
  ])('reads Muséofile export %#', async (content) => {
    expect(await parseRecords('museums.csv', content)).toEqual([
      {
        id: 'museofile:M1',
        name: 'musée du Grès',
        category: 'museum',
        lat: 48.9,
        lon: 7.9,
        commune: 'Hatten',
        descriptionFr: 'Poteries',
        labels: ['museum_of_france'],
      },
    ]);
  });

  it('reads bathing sites and leaves out closed ones', async () => {
    const records = await parseRecords(
      'bathing.csv',
      "Code unique d'identification du site de baignade;Evolution 2030 vs. 2029;" +
        'Nom du site de baignade;Longitude (ETRS 89);Latitude (ETRS 89)\n' +
        'FR1;Pas de changement;LE SILLON;-2,01;48,66\n' +
        'FR2;Site définitivement supprimé;LE PORT;-2,02;48,65\n',
    );
    expect(records).toMatchObject([
      { id: 'baignade:FR1', category: 'beach', lon: -2.01, lat: 48.66 },
      { reason: 'closed_site' },
    ]);
  });
});

describe('GeoJSON', () => {
  it.each([
    ['places.geojson', `\uFEFF${CLEAN_GEOJSON}\r\n`],
    ['places.geojson.gz', gzipSync(CLEAN_GEOJSON)],
  ])('reads %s', async (fileName, content) => {
    expect(await parseText(fileName, content)).toEqual({
      attribution: 'Test, CC0',
      rows: [
        { position: 'feature 1', record: CASTLE },
        { position: 'feature 2', record: BEACH },
      ],
    });
  });

  it('locates a line at its start and a polygon at its centre', async () => {
    const properties = { id: 'test:1', name: 'Lac Vert', category: 'lake' };
    const ring = [
      [6, 45],
      [7, 45],
      [7, 46],
      [6, 45],
    ];
    const geometries = [LINE, { type: 'Polygon', coordinates: [ring] }, null];
    const content = formatFeatures(
      geometries.map((geometry) => ({ geometry, properties })),
      { isSimplified: true },
    );
    expect(await parseRecords('places.geojson', content)).toMatchObject([
      { lon: 6, lat: 45, track: { lengthM: 56, isApproximate: true } },
      { lon: 6.5, lat: 45.5 },
      { position: 'feature 3', reason: 'missing_position' },
    ]);
  });

  it('reads both versions of the national trail schema, on foot only', async () => {
    const features = [
      { id_local: '7', producteur: 'Parc', pratique: 'pédestre', url: 'javascript:void 0' },
      { eid: 8, proprietaire: 'Parc', pratique: 'trail', url: 'https://example.org/8' },
      { id_local: '9', producteur: 'Parc', pratique: 'VTT' },
    ].map((properties) => ({
      geometry: LINE,
      properties: { nom_itineraire: 'Les crêtes', ...properties },
    }));
    expect(await parseRecords('trails.json', formatFeatures(features))).toMatchObject([
      { id: 'rando:Parc/7', name: 'Les crêtes', category: 'trail', url: undefined },
      { id: 'rando:Parc/8', producer: 'Parc', url: 'https://example.org/8' },
      { reason: 'not_on_foot' },
    ]);
  });
});

describe('GPX', () => {
  const SEGMENT = '<trkseg><trkpt lat="45" lon="6"/><trkpt lat="45.0005" lon="6"/></trkseg>';

  it.each([
    ['<name>9157996-Tête de la Maye</name>', 'Tête de la Maye'],
    ['<name><![CDATA[Lacs & cols]]></name>', 'Lacs & cols'],
    ['', 'TOUR DU LAC'],
  ])('names a track with "%s"', async (nameElement, name) => {
    const content = `<gpx><wpt lat="1" lon="1"><name>Parking</name></wpt><trk>${nameElement}${SEGMENT}</trk></gpx>`;
    expect(await parseRecords('tour-du-lac.gpx', content)).toMatchObject([
      { name, category: 'trail', lat: 45, lon: 6 },
    ]);
  });

  it('does not count the gap between segments', async () => {
    const content = `<gpx><trk>${SEGMENT}${SEGMENT.replaceAll('"6"', '"6.5"')}</trk></gpx>`;
    expect(await parseRecords('trail.gpx', content)).toMatchObject([{ track: { lengthM: 111 } }]);
  });

  it('reads a route only when there is no track', async () => {
    const route = '<rte><rtept lat="44" lon="5"/><rtept lat="44.1" lon="5"/></rte>';
    expect(await parseRecords('a.gpx', `<gpx>${route}</gpx>`)).toMatchObject([{ lat: 44 }]);
    const content = `<gpx>${route}<trk>${SEGMENT}</trk></gpx>`;
    expect(await parseRecords('b.gpx', content)).toMatchObject([{ lat: 45 }]);
  });
});

it.each([
  ['swapped.csv', 'latitude and longitude are swapped', CLEAN_CSV.replace('lat,lon', 'lon,lat')],
  ['swapped.geojson', 'are swapped', formatPlaceGeoJson([{ ...CASTLE, lat: 0.29, lon: 47.25 }])],
  ['row.csv', 'truncated CSV: the file ends in row 3', CLEAN_CSV.slice(0, -15)],
  ['quote.csv', 'truncated or invalid CSV', `${CLEAN_CSV}test:3,"Lac`],
  ['cut.geojson', 'truncated JSON', CLEAN_GEOJSON.slice(0, -60)],
  ['cut.geojson.gz', 'truncated or invalid gzip', gzipSync(CLEAN_GEOJSON).subarray(0, -6)],
  ['cut.gpx', 'truncated or invalid XML', '<gpx><trk><trkseg><trkpt lat="45" lon="6"/>'],
  ['page.geojson', 'invalid JSON', '<html>Not found</html>'],
  ['page.gpx', 'the root element is <html>', '<html>Not found</html>'],
  ['other.json', 'not GeoJSON', '{"error":"quota"}'],
  ['waypoints.gpx', 'no track or route', '<gpx><wpt lat="45" lon="6"/></gpx>'],
  ['columns.csv', 'unknown columns: line 1 lacks lat, lon', CLEAN_CSV.replace('lat,lon', 'y,x')],
  ['latin1.csv', 'not valid UTF-8', Buffer.from(CLEAN_CSV, 'latin1')],
  ['empty.csv', 'the file is empty', ''],
  ['lambert.geojson', 'no valid row', formatPlaceGeoJson([{ ...CASTLE, lat: 6e6, lon: 7e5 }])],
  ['groups.csv', 'ambiguous', 'id,name,category,lat,lon,elevationM\n1,Lac,lake,45,6,"1,363"\n'],
  [
    'points.csv',
    'ambiguous',
    'id,name,category,lat,lon,monthlyPageviews\n1,Lac,lake,45,6,30.000\n',
  ],
])('rejects %s with "%s"', async (fileName, message, content) => {
  await expect(parseText(fileName, content)).rejects.toThrow(message);
});
