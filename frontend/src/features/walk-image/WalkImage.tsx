import { createOutlinePoints } from '@vadrouille/domain/trails/create-trail-sketch';
import type { Walk } from '@vadrouille/domain/walks/walk-geometry';
import { type ReactElement, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { formatPolyline } from '@/features/trails/chart/plotGeometry';
import { useFormatters } from '@/i18n/useFormatters';
import { COLORS } from '@/theme/colors';

import { wrapTitle } from './wrapTitle';

export const IMAGE_SIZE = { width: 360, height: 450 };
/** Fits a sheet 320 points wide. */
const PREVIEW_SCALE = 0.8;
const CENTER_X = IMAGE_SIZE.width / 2;
const OUTLINE = { left: 75, top: 116, side: 210, detail: 10 };
const STATISTIC_WIDTH = 116;
const APP_NAME = 'Vadrouille';

// A browser draws the exported image without the page's fonts.
const TITLE_FONT = Platform.OS === 'android' ? 'serif' : 'Georgia';
const BODY_FONT = Platform.OS === 'web' ? 'sans-serif' : undefined;

/** It has the same colors in both schemes. */
export function WalkImage({ walk, svgRef }: { walk: Walk; svgRef: Ref<Svg> }): ReactElement {
  const { t } = useTranslation(['walkImage', 'trails']);
  const { formatDate, formatDuration, formatElevation, formatTrackDistance } = useFormatters();
  const { primary, onPrimary, accent, background, text, textSecondary } = COLORS.light;
  const { name, trail, outing, track } = walk;
  const segments = useMemo(
    () =>
      createOutlinePoints(track, OUTLINE.detail).map((points) =>
        points.map(([x, y]) => ({
          x: OUTLINE.left + x * OUTLINE.side,
          y: OUTLINE.top + y * OUTLINE.side,
        })),
      ),
    [track],
  );
  const start = segments[0]?.[0];
  const titleLines = wrapTitle(name);
  const date = formatDate(outing?.startedAt ?? new Date(walk.createdAt).toISOString());
  const statistics = [
    [t('trails:statistics.distance'), trail && formatTrackDistance(trail.distanceKm)],
    [t('trails:statistics.gain'), typeof trail?.gainM === 'number' && formatElevation(trail.gainM)],
    [t('movingTime'), outing && formatDuration(outing.movingTimeS / 60)],
  ].filter((entry): entry is [string, string] => Boolean(entry[1]));

  return (
    <View accessible role="img" aria-label={[name, date, ...statistics.flat()].join(', ')}>
      <Svg
        ref={svgRef}
        width={IMAGE_SIZE.width * PREVIEW_SCALE}
        height={IMAGE_SIZE.height * PREVIEW_SCALE}
        viewBox={`0 0 ${IMAGE_SIZE.width} ${IMAGE_SIZE.height}`}
      >
        <Rect {...IMAGE_SIZE} fill={background} />
        <Rect width={IMAGE_SIZE.width} height={348} fill={primary} />
        <Path
          d={segments.map(formatPolyline).join('')}
          fill="none"
          stroke={accent}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {start && <Circle cx={start.x} cy={start.y} r={6} fill={onPrimary} />}
        <G textAnchor="middle" fontFamily={TITLE_FONT} fontWeight="bold">
          {titleLines.map((line, index) => (
            <Text key={index} x={CENTER_X} y={44 + index * 26} fontSize={21} fill={onPrimary}>
              {line}
            </Text>
          ))}
          <Text x={CENTER_X} y={434} fontSize={14} fill={primary}>
            {APP_NAME}
          </Text>
        </G>
        <G textAnchor="middle" fontFamily={BODY_FONT}>
          <Text x={CENTER_X} y={40 + titleLines.length * 26} fontSize={13} fill={onPrimary}>
            {date}
          </Text>
          {statistics.map(([label, value], index) => {
            const x = CENTER_X + (index - (statistics.length - 1) / 2) * STATISTIC_WIDTH;
            return (
              <G key={label}>
                <Text x={x} y={384} fontSize={18} fontWeight="bold" fill={text}>
                  {value}
                </Text>
                <Text x={x} y={403} fontSize={12} fill={textSecondary}>
                  {label}
                </Text>
              </G>
            );
          })}
        </G>
      </Svg>
    </View>
  );
}
