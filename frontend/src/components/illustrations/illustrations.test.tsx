import { render } from '@testing-library/react-native';
import { PLACE_CATEGORIES } from '@vadrouille/domain/places/category';
import { TRAVEL_REGION_IDS } from '@vadrouille/domain/places/travel-regions';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { CategoryIllustration } from './CategoryIllustration';
import { HeroIllustration } from './HeroIllustration';
import { RegionIllustration } from './RegionIllustration';
import { selectListPalettes } from './selectPalettes';

const SEEDS = ['a', 'b', 'c', 'd'];

/** Each path is a native view, mounted once per list row. */
const MAX_PATH_COUNT = 32;

/** Path commands and decimal numbers only, which excludes NaN, Infinity and undefined. */
const PATH_DATA = /^M(?!.*[a-z]{3})[MLHVCSQTAZ\d\s.-]+$/i;

function renderPaths(illustration: ReactElement) {
  const { root, unmount } = render(illustration);
  const paths = root.findAllByType(Path).map((path) => String(path.props.d));
  unmount();
  return paths;
}

function expectValidPaths(paths: string[]) {
  expect(paths.length).toBeGreaterThan(0);
  expect(paths.length).toBeLessThanOrEqual(MAX_PATH_COUNT);
  expect(paths.filter((path) => !PATH_DATA.test(path))).toEqual([]);
}

test.each(PLACE_CATEGORIES)(
  'the %s scene is valid, deterministic and varied by seed',
  (category) => {
    const renderSeed = (seed: string) =>
      renderPaths(<CategoryIllustration category={category} placeName="" seed={seed} />);
    const scenes = SEEDS.map(renderSeed);

    scenes.forEach(expectValidPaths);
    expect(renderSeed('a')).toEqual(scenes[0]);
    expect(new Set(scenes.map(String)).size).toBe(SEEDS.length);
  },
);

test.each([
  [
    'monument',
    [
      'Hôtel de ville',
      'Tour Eiffel',
      'Tour César',
      'Mont-Saint-Michel',
      'Cathédrale de Tours',
      'Église de Pont-Aven',
      'Phare de Cordouan',
      'Pont du Gard',
      'Arc de triomphe',
      'Arènes de Nîmes',
      'Dolmen de Bagneux',
    ],
  ],
  [
    'natural_site',
    [
      'Forêt de Tronçais',
      "Pont d'Arc",
      'Gorges du Fier',
      'Dune du Pilat',
      'Îles Chausey',
      'Pointe du Raz',
      'Mont Aiguille',
      'Col du Galibier',
      'Les jardins de Marqueyssac',
      'Marais poitevin',
      'Chêne de Venon',
      'Rocher des Doms',
    ],
  ],
] as const)('the name of a %s selects its subject', (category, placeNames) => {
  const scenes = placeNames.map((placeName) =>
    renderPaths(<CategoryIllustration category={category} placeName={placeName} seed="a" />),
  );

  scenes.forEach(expectValidPaths);
  expect(new Set(scenes.map(String)).size).toBe(placeNames.length);
});

test.each([
  ['natural_site', 'Chamechaude', [5, 400, 2082, 4000]],
  ['natural_site', 'Pointe Percée', [30, 2750]],
  ['beach', 'Plage municipale', [0, 450]],
  ['lake', 'Lac Vert', [100, 900, 2000]],
] as const)(
  'the altitude of the %s %s selects its landscape',
  (category, placeName, elevations) => {
    const scenes = elevations.map((elevationM) =>
      renderPaths(<CategoryIllustration {...{ category, placeName, elevationM }} seed="a" />),
    );

    scenes.forEach(expectValidPaths);
    expect(new Set(scenes.map(String)).size).toBe(elevations.length);
  },
);

test('four consecutive cards have four palettes, which a further page does not change', () => {
  const places = Array.from({ length: 60 }, (_, index) => ({ id: `place ${index}` }));
  const palettes = selectListPalettes(places);

  for (let index = 4; index <= places.length; index++) {
    expect(new Set(palettes.slice(index - 4, index)).size).toBe(4);
  }
  expect(selectListPalettes(places.slice(0, 20))).toEqual(palettes.slice(0, 20));
});

test.each(TRAVEL_REGION_IDS)('the %s region scene is valid', (regionId) => {
  expectValidPaths(renderPaths(<RegionIllustration regionId={regionId} />));
});

test.each(['morning', 'afternoon', 'evening', 'night'] as const)(
  'the %s hero scene is valid',
  (timeOfDay) => {
    expectValidPaths(renderPaths(<HeroIllustration timeOfDay={timeOfDay} />));
  },
);
