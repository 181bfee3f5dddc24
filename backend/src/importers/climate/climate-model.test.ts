import { readFile, stat } from 'node:fs/promises';

import { MONTHS } from '@vadrouille/domain/climate/climate';
import { expect, it } from 'vitest';

import { createDataFile } from '../../../../test/factories/data-directory-factory';
import { describeWithRealFiles } from '../../../../test/real-files';
import { BUNDLED_MODEL_PATH } from '../../modules/climate/climate-model';
import { evaluateModel } from '../../modules/climate/evaluate-model';
import { decodeClimateModel } from '../../modules/climate/model-file';
import { readStations } from './read-stations';
import { writeClimateModel } from './write-climate-model';

const FIT_TIMEOUT_MS = 60_000;

function getHighC({ lat, elevationM }, month) {
  return 15 + month - (lat - 43) - 0.005 * elevationM;
}

const CSV = [
  'station_id,lat,lon,alt_m,month,tmax_c,tmin_c,rain_mm,rain_days,sunshine_h,wind_ms',
  ...Array.from({ length: 9 }, (_value, index) => {
    const site = {
      lat: 44 + 2 * (index % 3),
      lon: 2 * Math.floor(index / 3),
      elevationM: 2000 * (index % 2),
    };
    return MONTHS.map((month) => {
      const highC = getHighC(site, month);
      return [
        index,
        site.lat,
        site.lon,
        site.elevationM,
        month,
        highC,
        highC - 8,
        80,
        15.5,
        140,
        5,
      ];
    });
  }).flat(),
].join('\n');

const SHEET = `FICHE CLIMATOLOGIQUE;
ESSAI (56)      Indicatif : 56000001, alt : 12m, lat : 47°30'00"N, lon : 2°45'00"O;

Température maximale (Moyenne en °C);
Statistiques établies sur la période 1998-2020;
            ;${MONTHS.map((month) => `  ${month - 2.5};`).join('')}  4;

Précipitations : Hauteur moyenne mensuelle (mm);
            ;  -;${'  50;'.repeat(11)}  -;

Rr >=  1 mm ;  .;${'  10;'.repeat(11)}  110;

Durée d'insolation (Moyenne en heures);
Données non disponibles;

Vitesse du vent moyenné sur 10 mn (Moyenne en m/s);
            ;${'  5;'.repeat(13)}

- : donnée manquante;  . : donnée égale à 0;
`;

it(
  'fits a model that predicts a point between the stations',
  { timeout: FIT_TIMEOUT_MS },
  async () => {
    const inputPath = await createDataFile('normals.csv', CSV);
    const { path } = await writeClimateModel([inputPath], { outputPath: `${inputPath}.model` });
    const site = { lat: 45.33, lon: 1.07, elevationM: 1400 };
    const [january, february] = evaluateModel(decodeClimateModel(await readFile(path)), site);

    expect(january).toEqual({
      month: 1,
      avgHighC: expect.closeTo(getHighC(site, 1), 0.7),
      avgLowC: expect.closeTo(getHighC(site, 1) - 8, 0.7),
      rainMm: expect.closeTo(80, 0),
      rainShare: expect.closeTo(0.5),
      sunshineShare: expect.closeTo(0.5, 1.5),
      meanWindKmh: expect.closeTo(18, 0),
    });
    expect(february.avgHighC).toBeCloseTo(getHighC(site, 2), 0.7);
  },
);

it('reads a station sheet, where a dot is zero and a dash is missing', async () => {
  const [station] = await readStations(await createDataFile('FICHECLIM_56000001.data', SHEET));
  expect(station).toMatchObject({ lat: 47.5, lon: -2.75, elevationM: 12 });
  expect(station.normals).toMatchObject({
    avgHighC: MONTHS.map((month) => month - 2.5),
    rainMm: undefined,
    sunshineShare: undefined,
    meanWindKmh: Array(12).fill(18),
  });
  expect(station.normals.rainShare[0]).toBe(0);
});

it('reads monthly wind from daily observations, for a station that has every month', async () => {
  const listRows = (id, months) =>
    months.flatMap((month) =>
      Array.from(
        { length: 20 },
        (_, day) => `${id};45.1;5.9;1730;${20250001 + month * 100 + day};${day % 2 ? 4 : 6};9`,
      ),
    );
  const rows = [
    ...listRows('1', MONTHS),
    ...listRows('2', [1, 2]),
    '1;45.1;5.9;1730;20250130;;',
    ...listRows('3', MONTHS).map((row) => row.slice(0, -1)),
  ];
  const path = await createDataFile(
    'Q_38.csv',
    ['NUM_POSTE;LAT;LON;ALTI;AAAAMMJJ;FFM;FXY', ...rows, ''].join('\n'),
  );
  expect(await readStations(path)).toMatchObject([
    { id: '00000001', normals: { meanWindKmh: Array(12).fill(18), rainMm: undefined } },
  ]);
});

it.each([
  ['the bundled model needs at least', 'few.csv', CSV],
  ['station 00000008 lacks month 12', 'cut.csv', CSV.slice(0, CSV.lastIndexOf('\n'))],
  ['row 2: rain_mm ("n/a")', 'text.csv', CSV.replace(',80,', ',n/a,')],
  ['truncated sheet', 'cut.data', SHEET.slice(0, 400)],
])('rejects unusable input with "%s"', async (message, fileName, content) => {
  await expect(writeClimateModel([await createDataFile(fileName, content)])).rejects.toThrow(
    message,
  );
});

it('bundles a model of at most 2 MB', async () => {
  expect((await stat(BUNDLED_MODEL_PATH)).size).toBeLessThan(2_000_000);
});

describeWithRealFiles('SAMPLE_FILES_DIR', "Météo-France's station sheets", (directory) => {
  it('give the metropolitan stations', async () => {
    const stations = await readStations(`${directory}/climate`);
    const { normals } = stations.find(({ id }) => id === '29216001');
    expect(stations).toHaveLength(22);
    expect([normals.avgHighC[0], normals.avgLowC[0], normals.rainMm[11]]).toEqual([
      9.7, 4.5, 153.1,
    ]);
  });
});
