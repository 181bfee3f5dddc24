import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { drawBeach } from './categories/beach';
import { drawCastle } from './categories/castle';
import { drawCave } from './categories/cave';
import { drawCoast, drawIsland } from './categories/coast';
import {
  drawGarden,
  drawGreatTree,
  drawMarsh,
  drawRocks,
  drawWindmill,
} from './categories/countryside';
import { drawLake } from './categories/lake';
import { drawMarket } from './categories/market';
import { createMonumentScene, drawBridge } from './categories/monument';
import { drawMuseum } from './categories/museum';
import { drawArchScene, drawForest, drawGorgeScene } from './categories/naturalSite';
import { drawPanorama } from './categories/panorama';
import { drawPass, drawSummit } from './categories/summit';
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

const SHORE_MAX_ELEVATION_M = 20;
const HEADLAND_MAX_ELEVATION_M = 450;

const drawShore: Scene = (context) =>
  (context.elevationM ?? 0) > SHORE_MAX_ELEVATION_M ? drawLake(context) : drawBeach(context);

/** "Pointe" and "cap" name summits as well as headlands. */
const drawHeadland: Scene = (context) =>
  (context.elevationM ?? 0) > HEADLAND_MAX_ELEVATION_M ? drawSummit(context) : drawCoast(context);

/** A site whose name does not tell its kind: above sea level, it is nearly always a top. */
const drawNaturalSite: Scene = (context) =>
  (context.elevationM ?? Infinity) > SHORE_MAX_ELEVATION_M
    ? drawSummit(context)
    : drawMarsh(context);

const GARDEN_PATTERN = /^(?:jardin|parc(?! nat)|arboretum|roseraie|bambouseraie|square)s?\b/;

const CATEGORY_SCENES: Record<PlaceCategory, Scene> = {
  beach: drawShore,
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
    [/^(?:abbaye du )?mont saint michel$/, drawNormandy],
    [/\b(?:cathedrale|basilique|collegiale|primatiale)\b/, createMonumentScene(drawCathedral)],
    [
      /\b(?:eglise|chapelle|abbaye|abbatiale|prieure|monastere|couvent)\b|^notre dame\b/,
      createMonumentScene(drawAbbey),
    ],
    [/\bphare\b/, drawBrittany],
    [GARDEN_PATTERN, drawGarden],
    [/^moulins? a vent\b/, createMonumentScene(drawWindmill)],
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
    [/^(?:ile|ilot|archipel)s?\b/, drawIsland],
    [/^(?:presqu ile|calanque|baie|golfe|anse|cote)s?\b/, drawCoast],
    [/^(?:cap|capo|capu|pointe|punta|falaise)s?\b/, drawHeadland],
    [/^puy\b/, drawAuvergne],
    [/^(?:col|bocca|breche|pas|port|hourquette)\b/, drawPass],
    [/^(?:mont|montagne|pic|aiguille|dent|cime|glacier|ballon)s?\b/, drawSummit],
    [GARDEN_PATTERN, drawGarden],
    [
      /\b(?:marais|etang|tourbiere|estuaire|delta|salin|saline|lagune|ornithologique)s?\b/,
      drawMarsh,
    ],
    [/\b(?:foret|bois|hetraie|reserve|parc|vallee|vallon)s?\b/, drawForest],
    [
      /^(?:(?:gros|grand|vieux) )?(?:chene|tilleul|hetre|platane|olivier|chataignier|arbre|if)s?\b/,
      drawGreatTree,
    ],
    [/^(?:rocher|roche|chaos|orgue|pierre|carriere|ocre)s?\b/, drawRocks],
    [/^(?:source|riviere|fontaine|meandre|cingle)s?\b/, drawGorgeScene],
  ],
  panorama: [[/^puy\b/, drawAuvergne]],
};

export function selectScene(category: PlaceCategory, placeName: string): Scene {
  const normalizedName = normalizeSearchText(placeName).replace(/^(?:l|le|la|les) /, '');
  const match = SCENES_BY_NAME[category]?.find(([pattern]) => pattern.test(normalizedName));
  return match?.[1] ?? CATEGORY_SCENES[category];
}
