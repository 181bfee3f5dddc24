import { getTrackSegments } from '@vadrouille/domain/trails/trail';

import { computeElevationRange, listAxisTicksM } from '@/features/trails/chart/elevationAxis';
import { buildPlotPaths, PLOT_HEIGHT } from '@/features/trails/chart/plotGeometry';
import { i18n } from '@/i18n/i18n';
import { COLORS } from '@/theme/colors';
import { MAP_COLORS } from '@/theme/mapColors';
import { SLOPE_COLORS } from '@/theme/slopeColors';

import { Markup, markup } from './markup';
import { renderSheetMap } from './renderSheetMap';
import { selectSheetRows } from './selectSheetRows';
import type { SheetContent } from './sheetContent';

/** In CSS pixels. It fits A4 and US Letter, with margins of 10 mm. */
const PAGE = { width: 716, height: 976 };
/** Every block has a fixed height and the map takes the rest, so no content adds a page. */
const HEIGHTS = { header: 128, profile: 100, row: 15, gap: 8, footer: 64 };
const AXIS_WIDTH = 52;
const PROFILE_PLOT_HEIGHT = 72;

const { text, textSecondary, primary, border } = COLORS.light;
const STYLE_SHEET = new Markup(`
  @page { size: A4 portrait; margin: 10mm }
  * { box-sizing: border-box; margin: 0; padding: 0; print-color-adjust: exact; -webkit-print-color-adjust: exact }
  body { width: ${PAGE.width}px; height: ${PAGE.height}px; margin: auto; overflow: hidden; color: ${text};
    font: 10.5px/${HEIGHTS.row}px system-ui, sans-serif; -webkit-text-size-adjust: none }
  h1, header p, li, dd, dt { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  header { height: ${HEIGHTS.header}px }
  h1 { font: bold 22px/32px Georgia, serif; color: ${primary} }
  h1.long { font-size: 15px }
  header p { font-size: 12px; line-height: 18px }
  dl { display: flex; justify-content: space-between; gap: 8px; margin: 6px 0; padding: 4px 0;
    border: solid ${border}; border-width: 1px 0; text-align: center }
  dd { font-size: 13px; line-height: 18px; font-weight: bold }
  dt, li span, footer { color: ${textSecondary} }
  .map { position: relative; overflow: hidden; border-radius: 8px; background: ${MAP_COLORS.land} }
  .map img, .map svg { position: absolute }
  .map text { font-size: 8.5px; font-weight: bold; text-anchor: middle }
  .profile { display: block; font-size: 10px }
  ol { display: grid; grid-auto-flow: column; grid-template-columns: repeat(2, minmax(0, 1fr));
    column-gap: 12px; margin: ${HEIGHTS.gap}px 0; list-style: none }
  li { height: ${HEIGHTS.row}px; font-size: 10px }
  li i { display: inline-block; width: 56px; padding-right: 6px; font-style: normal; text-align: right }
  footer { height: ${HEIGHTS.footer}px; overflow: hidden; font-size: 9px; line-height: 12px }
  footer b { color: ${text} }`);

function renderProfile({ trail: { profile }, units, formatters }: SheetContent): Markup {
  const lengthM = profile.at(-1)?.at(-1)?.distanceM ?? 0;
  const ticksM = listAxisTicksM(computeElevationRange(profile), units);
  const [minM, maxM] = [ticksM[0] ?? 0, ticksM.at(-1) ?? 0];
  const width = PAGE.width - AXIS_WIDTH;
  const { linePath, areaPaths } = buildPlotPaths({ profile, lengthM, width, minM, maxM });
  const baseY = 12 + PROFILE_PLOT_HEIGHT;
  return markup`<svg class="profile" width="${PAGE.width}" height="${HEIGHTS.profile}" fill="${textSecondary}">
    <g transform="translate(${AXIS_WIDTH} 12) scale(1 ${PROFILE_PLOT_HEIGHT / PLOT_HEIGHT})">
      ${areaPaths.map((path, index) => markup`<path d="${path}" fill="${SLOPE_COLORS.light[index]}"/>`)}
      <path d="${linePath}" fill="none" stroke="${primary}" stroke-width="2"/>
    </g>
    <text x="0" y="19">${formatters.formatElevation(maxM)}</text>
    <text x="0" y="${baseY}">${formatters.formatElevation(minM)}</text>
    ${[0.25, 0.5, 0.75, 1].map(
      (share) =>
        markup`<text x="${AXIS_WIDTH + share * width}" y="${baseY + 13}" text-anchor="${share < 1 ? 'middle' : 'end'}">${formatters.formatTrackDistance((share * lengthM) / 1000)}</text>`,
    )}
  </svg>`;
}

/** Returns an HTML document of exactly one page. */
export function renderTrailSheet(content: SheetContent): string {
  const { name, trail, locale, formatters } = content;
  const t = i18n.getFixedT(locale, ['trailSheet', 'trails', 'common']);
  const { rows, areStepsOmitted, omittedWaypointCount } = selectSheetRows(content);
  const lineCount = Math.ceil(rows.length / 2);
  const hasProfile = trail.profile.length > 0;
  const mapHeight =
    PAGE.height -
    (HEIGHTS.header + HEIGHTS.footer + 2 * HEIGHTS.gap + lineCount * HEIGHTS.row) -
    (hasProfile ? HEIGHTS.profile : 0);
  const [lon = 0, lat = 0] = getTrackSegments(trail.track)[0]?.[0] ?? [];
  const startText = t('start', { position: `${lat.toFixed(5)}, ${lon.toFixed(5)}` });
  const warnings = [
    t('emergency'),
    trail.isDemo && t('trails:notes.demo'),
    trail.isApproximate && t('trails:notes.approximate'),
    areStepsOmitted && t('omittedSteps'),
    omittedWaypointCount > 0 && t('omittedWaypoints', { count: omittedWaypointCount }),
  ];
  const credits = new Set([t('common:appName'), t('mapCredit'), ...content.credits]);

  return markup`<!doctype html><html lang="${locale}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=${PAGE.width}"><title>${name}</title>
    <style>${STYLE_SHEET}</style></head><body>
    <header>
      <h1 class="${name.length > 50 && 'long'}">${name}</h1>
      <p>${content.subtitles.filter(Boolean).join(' · ')}</p>
      <dl>${content.statistics.map(({ label, value }) => value !== null && markup`<div><dd>${value}</dd><dt>${label}</dt></div>`)}</dl>
      <p>${[startText, content.trailheadText].filter(Boolean).join(' · ')}</p>
    </header>
    ${renderSheetMap(content, { width: PAGE.width, height: mapHeight })}
    ${hasProfile && renderProfile(content)}
    <ol style="grid-template-rows:repeat(${Math.max(lineCount, 1)}, auto)">${rows.map(
      ({ trackDistanceKm, label, description, isWaypoint }) =>
        markup`<li><i>${formatters.formatTrackDistance(trackDistanceKm)}</i>${isWaypoint ? markup`<b>${label}</b>` : label} <span>${description}</span></li>`,
    )}</ol>
    <footer>
      <p><b>${warnings.filter(Boolean).join(' ')}</b> ${content.notes.join(' ')}</p>
      <p>${[...credits].join(' · ')}</p>
    </footer></body></html>`.source;
}
