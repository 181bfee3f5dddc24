import { findEntryError, normalizeEntryText } from '@vadrouille/domain/checklists/entry-text';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { boundingBoxQuerySchema } from '@vadrouille/domain/geo/geo-query';
import { computeVisibleBoundingBox } from '@vadrouille/domain/map/camera';
import { REGION_NAME_MAX_LENGTH } from '@vadrouille/domain/offline/limits';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapHandle, MapViewport } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { ZoomButtons } from '@/components/map/ZoomButtons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { LocateButton } from '@/features/location/LocateButton';
import { roundBoundingBox, showRegionList } from '@/features/offline-maps/regionNavigation';
import { useRegionText } from '@/features/offline-maps/useRegionText';
import { saveRegion } from '@/services/regions/regionActions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { SavedRegionsLayer } from './SavedRegionsLayer';
import { useAreaPreview } from './useAreaPreview';

/** Frames about a day's walk around the user. */
const SURROUNDINGS_ZOOM = 11;

export function NewRegionScreen(): ReactElement {
  const { t } = useTranslation(['offlineMaps', 'errors']);
  const styles = useStyles();
  const { formatSize } = useRegionText();
  const initialBbox = boundingBoxQuerySchema.safeParse(useLocalSearchParams().bbox).data;
  const mapRef = useRef<MapHandle>(null);
  const isTypingRef = useRef(false);
  const framedHeightRef = useRef(0);
  const [bbox, setBbox] = useState<BoundingBox>();
  const [typedName, setTypedName] = useState<string>();
  // A late suggestion must not change the text under the cursor.
  const [nameAtFocus, setNameAtFocus] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { estimate, suggestedName, problem } = useAreaPreview(bbox);
  const nameText = typedName ?? nameAtFocus ?? suggestedName;
  const name = normalizeEntryText(nameText) || suggestedName;
  const nameError = findEntryError(name, REGION_NAME_MAX_LENGTH);

  /** A mobile browser's keyboard shrinks the map, which must not shrink the framed area. */
  function frameArea({ camera, size: { width, height } }: MapViewport): void {
    if (!isTypingRef.current || height > framedHeightRef.current) framedHeightRef.current = height;
    const framedSize = { width, height: framedHeightRef.current };
    setBbox(roundBoundingBox(computeVisibleBoundingBox(camera, framedSize)));
  }

  function setNameFocus(isFocused: boolean): void {
    isTypingRef.current = isFocused;
    setNameAtFocus(isFocused ? suggestedName : undefined);
  }

  function startDownload(): void {
    if (!bbox) return;
    setIsSubmitted(true);
    saveRegion({ name, bbox });
    showRegionList();
  }

  function describeEstimate(): string {
    if (!estimate) return t(problem ? 'new.noEstimate' : 'new.estimating');
    const size = t('new.approximateSize', { size: formatSize(estimate.sizeBytes) });
    return estimate.placeCount === null
      ? size
      : t('contents', { size, count: estimate.placeCount });
  }

  return (
    <Screen
      title={t('new.title')}
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={t('new.hint')}
          hasBackButton
          parentHref="/offline-maps"
        />
      }
      footer={
        <>
          {/* One line: a taller footer would shrink the map, and so change the estimate. */}
          <Text variant="bodyStrong" align="center" aria-live="polite" numberOfLines={1}>
            {describeEstimate()}
          </Text>
          <Button
            icon="download"
            label={t('new.download')}
            disabled={!estimate || isSubmitted || Boolean(problem ?? nameError)}
            onPress={startDownload}
          />
        </>
      }
    >
      <View style={styles.content}>
        <TextField
          label={t('name')}
          value={nameText}
          placeholder={suggestedName}
          error={nameError && t('errors:maxLength', { limit: REGION_NAME_MAX_LENGTH })}
          enterKeyHint="done"
          selectTextOnFocus
          onFocus={() => setNameFocus(true)}
          onBlur={() => setNameFocus(false)}
          onChangeText={setTypedName}
        />
        <View style={styles.frame}>
          <View style={styles.overlay}>
            {problem && <Banner tone="warning" {...problem} style={styles.banner} />}
            <View style={styles.buttons}>
              <ZoomButtons mapRef={mapRef} />
              <LocateButton
                onLocate={(center) =>
                  mapRef.current?.moveCamera({ center, zoom: SURROUNDINGS_ZOOM })
                }
              />
            </View>
          </View>
          <MapView
            ref={mapRef}
            label={t('new.mapLabel')}
            initialTarget={initialBbox && { bbox: initialBbox }}
            onViewportChange={frameArea}
            style={StyleSheet.absoluteFill}
          >
            <SavedRegionsLayer />
          </MapView>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 3,
    borderRadius: radii.lg,
    borderColor: colors.primary,
  },
  overlay: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  banner: { flex: 1 },
  buttons: { gap: spacing.sm, pointerEvents: 'box-none' },
}));
