import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { drawBeach } from './categories/beach';
import { drawCastle } from './categories/castle';
import { drawCave } from './categories/cave';
import { drawCoast } from './categories/coast';
import { drawLake } from './categories/lake';
import { drawMarket } from './categories/market';
import { createMonumentScene, drawBridge } from './categories/monument';
import { drawMuseum } from './categories/museum';
import { drawArchScene, drawGorgeScene, drawNaturalSite } from './categories/naturalSite';
import { drawPanorama } from './categories/panorama';
import { drawTrail } from './categories/trail';
import { drawViewpoint } from './categories/viewpoint';
import { drawVillage } from './categories/village';
import { drawWaterfall } from './categories/waterfall';
import { drawAbbey, drawCathedral } from './parts/churches';
import {
  drawArcade,
  drawEiffelTower,
  drawGate,
  drawHistoricHouse,
  drawMegaliths,
  drawTower,
} from './parts/monuments';
import { drawAuvergne } from './regions/auvergne';
import { drawBrittany } from './regions/brittany';
import { drawNormandy } from './regions/normandy';
import type { Scene } from './scene';

const CATEGORY_SCENES: Record<PlaceCategory, Scene> = {
  beach: drawBeach,
  waterfall: drawWaterfall,
  castle: drawCastle,
  museum: drawMuseum,
  trail: drawTrail,
  village: drawVillage,
  cave: drawCave,
  lake: drawLake,
  panorama: drawPanorama,
  viewpoint: drawViewpoint,
  market: drawMarket,
  monument: createMonumentScene(drawHistoricHouse),
  natural_site: drawNaturalSite,
};

/** For categories too broad for one subject. The first pattern to match the normalized name wins. */
const SCENES_BY_NAME: Partial<Record<PlaceCategory, [pattern: RegExp, scene: Scene][]>> = {
  monument: [
    [/^tour eiffel$/, createMonumentScene(drawEiffelTower)],
    [/^(?:le |abbaye du )?mont saint michel$/, drawNormandy],
    [/\b(?:cathedrale|basilique|collegiale|primatiale)\b/, createMonumentScene(drawCathedral)],
    [
      /\b(?:eglise|chapelle|abbaye|abbatiale|prieure|monastere|couvent)\b|^notre dame\b/,
      createMonumentScene(drawAbbey),
    ],
    [/\bphare\b/, drawBrittany],
    [/^(?:vieux )?(?:pont|viaduc|aqueduc)\b/, drawBridge],
    [/^(?:arc|porte)\b/, createMonumentScene(drawGate)],
    [
      /\b(?:arenes|amphitheatre|antique|gallo romaine?|theatre romain)\b/,
      createMonumentScene(drawArcade),
    ],
    [
      /\b(?:dolmen|menhir|alignement|cairn|cromlech|tumulus|allee couverte)s?\b/,
      createMonumentScene(drawMegaliths),
    ],
    [/^(?:tour|donjon|remparts?|enceinte|ville close)\b/, createMonumentScene(drawTower)],
  ],
  natural_site: [
    [/^(?:arche|pont)\b/, drawArchScene],
    [/\b(?:gorges?|canyon|defile|clue)\b/, drawGorgeScene],
    [/^dunes?\b/, drawBeach],
    [/^(?:cap|ile|ilot|presqu ile|archipel|falaise|calanque|baie|golfe|anse)s?\b/, drawCoast],
    [/^puy\b/, drawAuvergne],
    [/^(?:mont|pic|aiguille|dent|cime|glacier|mer de glace)s?\b/, drawPanorama],
  ],
  panorama: [[/^puy\b/, drawAuvergne]],
};

export function selectScene(category: PlaceCategory, placeName: string): Scene {
  const normalizedName = normalizeSearchText(placeName);
  const match = SCENES_BY_NAME[category]?.find(([pattern]) => pattern.test(normalizedName));
  return match?.[1] ?? CATEGORY_SCENES[category];
}
