import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import {
  type KeyboardEvent,
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { ScrubViewHandle } from '@/components/gestures/ScrubView';
import { useGestureViews } from '@/components/gestures/useGestureViews';
import { useFormatters } from '@/i18n/useFormatters';

import { CursorReadout } from './CursorReadout';
import { listVertices, type Plot } from './plotGeometry';
import { sampleProfile } from './sampleProfile';

/** Moves of the cursor, as shares of the trail's length. */
const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowRight: 0.02,
  ArrowUp: 0.02,
  ArrowLeft: -0.02,
  ArrowDown: -0.02,
  PageUp: 0.1,
  PageDown: -0.1,
  End: 1,
  Home: -1,
};
const SCREEN_READER_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ChartCursorProps {
  plot: Plot;
  onMove: (coordinates: Coordinates) => void;
}

/** A slider over the plot. It stores its own position, so a move renders none of its ancestors. */
export function ChartCursor({ plot, onMove }: ChartCursorProps): ReactElement {
  const { t } = useTranslation('trails');
  const { formatElevation, formatPercent, formatTrackDistance } = useFormatters();
  const gestureViews = useGestureViews();
  const scrubViewRef = useRef<ScrubViewHandle>(null);
  const [ratio, setRatio] = useState<number | null>(null);

  const curve = useMemo(() => {
    const vertices = plot.profile.flatMap((points) => listVertices(plot, points));
    return { xs: vertices.map(({ x }) => x), ys: vertices.map(({ y }) => y) };
  }, [plot]);

  const handleScrub = useCallback(
    (x: number): void => {
      setRatio(x / plot.width);
      onMove(sampleProfile(plot.profile, (x / plot.width) * plot.lengthM));
    },
    [plot, onMove],
  );

  function stepCursor(step: number): void {
    const x = clampValue((ratio ?? 0) + step, 0, 1) * plot.width;
    scrubViewRef.current?.moveCursor(x);
    handleScrub(x);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (step === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    stepCursor(step);
  }

  const sample = sampleProfile(plot.profile, (ratio ?? 0) * plot.lengthM);
  const figures = {
    distance: formatTrackDistance(sample.distanceM / 1000),
    elevation: formatElevation(sample.elevationM),
    slope: `${Math.round(sample.slopePct) > 0 ? '+' : ''}${formatPercent(sample.slopePct)}`,
  };

  return (
    <>
      <CursorReadout ratio={ratio} text={Object.values(figures).join(' · ')} />
      <View
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={t('chart.cursor')}
        aria-valuemin={0}
        aria-valuemax={Math.round(plot.lengthM)}
        aria-valuenow={Math.round(sample.distanceM)}
        aria-valuetext={t('chart.cursorValue', figures)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          stepCursor(actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP)
        }
        {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
        style={StyleSheet.absoluteFill}
      >
        {gestureViews && (
          <gestureViews.ScrubView
            ref={scrubViewRef}
            width={plot.width}
            curve={curve}
            onScrub={handleScrub}
          />
        )}
      </View>
    </>
  );
}
