import { FONTS, getIconPath } from './assets';
import { COLORS } from './palette';
import {
  type Attributes,
  createText,
  interpolateByZoom,
  type MapLayer,
  matchClasses,
  type Rule,
  type ZoomStops,
} from './style-builder';

interface PointStyle {
  color: string;
  font?: string;
  sizes?: ZoomStops;
  /** A Maki icon, and its width in pixels. */
  icon?: [name: string, width: number];
  iconMaxZoom?: number;
  textMinZoom?: number;
  showsElevation?: boolean;
  text?: Attributes;
}

const { text, secondaryText, natureText, hamletText, hutText, summitText, waterText } = COLORS;
const CAPITALS = { 'text-transform': 'uppercase', 'character-spacing': 1.5 };

/** From the most important: of two points that are too close, the later one is hidden. */
const POINT_STYLES: Record<string, PointStyle> = {
  country: { color: natureText, font: FONTS.semibold, sizes: { 4: 10, 7: 15 }, text: CAPITALS },
  sea: {
    color: waterText,
    font: FONTS.italic,
    sizes: { 4: 10, 7: 15 },
    text: { 'character-spacing': 1 },
  },
  city: {
    color: text,
    font: FONTS.bold,
    sizes: { 4: 11, 8: 14, 13: 18 },
    icon: ['circle', 6],
    iconMaxZoom: 10,
  },
  town: {
    color: text,
    font: FONTS.semibold,
    sizes: { 6: 11, 10: 13, 14: 16 },
    icon: ['circle', 4.5],
    iconMaxZoom: 11,
  },
  village: {
    color: text,
    sizes: { 8: 11, 12: 12.5, 15: 15 },
    icon: ['circle', 3.5],
    iconMaxZoom: 12,
  },
  island: { color: natureText, font: FONTS.italic, sizes: { 11: 11, 15: 14 } },
  peak: { color: summitText, font: FONTS.semibold, icon: ['triangle', 9], showsElevation: true },
  hut: {
    color: hutText,
    font: FONTS.semibold,
    icon: ['home', 12],
    textMinZoom: 13,
    showsElevation: true,
  },
  lake: { color: waterText, font: FONTS.italic },
  suburb: { color: secondaryText, sizes: { 12: 11, 16: 14 } },
  saddle: { color: summitText, font: FONTS.italic, icon: ['cross', 7], showsElevation: true },
  lighthouse: { color: secondaryText, icon: ['lighthouse', 10], textMinZoom: 15 },
  waterfall: { color: waterText, icon: ['waterfall', 12], textMinZoom: 14 },
  station: { color: secondaryText, icon: ['rail', 10], textMinZoom: 15 },
  castle: { color: summitText, icon: ['castle', 12], textMinZoom: 15 },
  hamlet: { color: hamletText, sizes: { 13: 10.5, 16: 13 } },
  viewpoint: { color: natureText, icon: ['viewpoint', 12], textMinZoom: 15 },
  campsite: { color: natureText, icon: ['campsite', 12], textMinZoom: 16 },
  trailhead: { color: natureText, icon: ['information', 11], textMinZoom: 15 },
  shelter: { color: hutText, icon: ['shelter', 11], textMinZoom: 15 },
  cave: { color: summitText, icon: ['tunnel', 10], textMinZoom: 15 },
  ruins: { color: summitText, icon: ['historic', 10], textMinZoom: 15 },
  spring: { color: waterText, font: FONTS.italic, icon: ['water', 6], textMinZoom: 16 },
  drinking_water: { color: waterText, icon: ['drinking-water', 10], textMinZoom: Infinity },
  neighborhood: { color: secondaryText, sizes: { 14: 10.5, 16: 12 } },
  islet: { color: natureText, font: FONTS.italic },
  locality: { color: secondaryText, font: FONTS.italic },
  parking: { color: COLORS.parking, icon: ['parking', 7], textMinZoom: Infinity },
};

export const POINT_KINDS = Object.keys(POINT_STYLES);

function createIconRule(kind: string, { color, icon }: PointStyle): Rule[] {
  if (!icon) return [];
  const [name, width] = icon;
  // The points are already spaced, and an icon on an edge must be drawn by both metatiles.
  const attributes = { file: getIconPath(name), width, fill: color, 'allow-overlap': true };
  return [{ filter: matchClasses(kind), symbolizers: [{ type: 'Markers', attributes }] }];
}

function createTextRules(kind: string, style: PointStyle, zoom: number): Rule[] {
  const { color, icon, font = FONTS.regular, sizes = { 12: 10.5, 16: 11.5 } } = style;
  if (zoom < (style.textMinZoom ?? 0)) return [];
  const offset = icon ? icon[1] / 2 + 3.5 : 1;
  const attributes = {
    fill: color,
    'face-name': font,
    size: interpolateByZoom(zoom, sizes),
    'wrap-width': 90,
    'wrap-before': true,
    'line-spacing': -4,
    // Beside an edge or another label, the text moves to the first side that has room.
    'placement-type': 'simple',
    placements: `${icon ? '' : 'C,'}N,S,E,W,NE,SE,NW,SW`,
    dx: offset,
    dy: offset,
    ...style.text,
  };
  const createRule = (condition: string, expression: string): Rule => ({
    filter: `${matchClasses(kind)} and ${condition}`,
    symbolizers: [createText(expression, attributes)],
  });
  const nameRule = createRule("[name] != ''", '[name]');
  if (!style.showsElevation) return [nameRule];
  return [
    createRule("[name] != '' and [elevation] != ''", String.raw`[name] + '\n' + [elevation]`),
    nameRule,
    createRule("[elevation] != ''", '[elevation]'),
  ];
}

export function createPointLayer(zoom: number): MapLayer {
  const styles = Object.entries(POINT_STYLES).map(([kind, style]): [string, PointStyle] => [
    kind,
    zoom > (style.iconMaxZoom ?? Infinity) ? { ...style, icon: undefined } : style,
  ]);
  return {
    source: 'points',
    passes: [
      styles.flatMap(([kind, style]) => createIconRule(kind, style)),
      styles.flatMap(([kind, style]) => createTextRules(kind, style, zoom)),
    ],
  };
}
