import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { NewChecklistButton } from '@/features/checklists/NewChecklistButton';
import { NewTripButton } from '@/features/trips/NewTripButton';
import { contentColumn, spacing } from '@/theme/metrics';

import { ChecklistsSegment } from './ChecklistsSegment';
import { FavoritesSegment } from './FavoritesSegment';
import { TripsSegment } from './TripsSegment';
import { WalksSegment } from './WalksSegment';

const SEGMENTS = ['checklists', 'favorites', 'trips', 'walks'] as const;
const segmentParamSchema = z.enum(SEGMENTS).catch('checklists');

function showChecklist(checklistId: string): void {
  router.setParams({ segment: 'checklists', checklist: checklistId });
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const segment = segmentParamSchema.parse(useLocalSearchParams().segment);
  const title = t('common:tabs.plan');

  return (
    <Screen
      title={title}
      fullWidth
      header={
        <ScreenHeader
          title={title}
          subtitle={t('subtitle')}
          trailing={
            segment === 'trips' ? (
              <NewTripButton />
            ) : (
              segment !== 'walks' && <NewChecklistButton onCreated={showChecklist} />
            )
          }
        />
      }
    >
      <View style={styles.segments}>
        <SegmentedControl
          label={t('segmentsLabel')}
          options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
        />
      </View>
      {segment === 'checklists' && <ChecklistsSegment />}
      {segment === 'favorites' && <FavoritesSegment />}
      {segment === 'trips' && <TripsSegment />}
      {segment === 'walks' && <WalksSegment />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
