import { getMovingHeadingDeg, type PositionFix } from '@vadrouille/domain/navigation/position-fix';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { usePositionSource } from '@/services/location/positionSource';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { useIsForeground } from '@/services/useIsForeground';
import { MAP_COLORS } from '@/theme/mapColors';

import { MapMarker } from './MapMarker';
import { useParentRenderer } from './MapRendererContext';
import { Pin } from './Pin';

/** Age (ms) from which a fix is drawn in gray. */
const STALE_FIX_AGE_MS = 60_000;

/** An arrowhead above the dot, in a box of 44 points. */
const POINTER_PATH = 'M22 2l8 13H14z';

function useIsStale({ timestampMs }: PositionFix): boolean {
  const [nowMs, setNowMs] = useState(Date.now);
  const staleAtMs = timestampMs + STALE_FIX_AGE_MS;
  useEffect(() => {
    const timer = setTimeout(() => setNowMs(staleAtMs), Math.max(0, staleAtMs - Date.now()));
    return (): void => clearTimeout(timer);
  }, [staleAtMs]);
  return nowMs >= staleAtMs;
}

function PositionDot({ fix }: { fix: PositionFix }): ReactElement {
  const { t } = useTranslation(['map', 'location']);
  const { Circle } = useParentRenderer();
  const compassHeadingDeg = useStore(usePositionSource().store, (state) => state.compassHeadingDeg);
  const isStale = useIsStale(fix);
  const headingDeg = isStale ? null : (getMovingHeadingDeg(fix) ?? compassHeadingDeg);
  const color = isStale ? MAP_COLORS.stalePosition : MAP_COLORS.userPosition;
  const haloColor = isStale ? MAP_COLORS.stalePositionHalo : MAP_COLORS.userPositionHalo;
  return (
    <>
      {fix.accuracyM !== null && <Circle center={fix} radiusM={fix.accuracyM} color={haloColor} />}
      <MapMarker
        coordinates={fix}
        heading={headingDeg ?? undefined}
        label={t(isStale ? 'location:lastKnownPosition' : 'userPosition')}
        appearanceKey={`${color} ${headingDeg !== null}`}
        zIndex={0}
      >
        <View>
          {headingDeg !== null && (
            <Svg viewBox="0 0 44 44" style={StyleSheet.absoluteFill}>
              <Path d={POINTER_PATH} fill={color} stroke={MAP_COLORS.outline} strokeWidth={1.5} />
            </Svg>
          )}
          <Pin color={color} diameter={20} />
        </View>
      </MapMarker>
    </>
  );
}

function WatchedPosition(): ReactElement | null {
  const { store, retainWatch } = usePositionSource();
  const fix = useStore(store, (state) => state.fix);
  useEffect(() => retainWatch(), [retainWatch]);
  return fix && <PositionDot fix={fix} />;
}

/** The user's position, accuracy and heading, watched while the parent map is visible. */
export function LivePositionLayer(): ReactElement | null {
  const { permission } = useLocationAccess();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return permission === 'granted' && isFocused && isForeground ? <WatchedPosition /> : null;
}
