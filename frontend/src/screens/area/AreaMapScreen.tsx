import type { AreaGuide } from '@vadrouille/domain/areas/area-guide';
import { Redirect } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getAreaHref } from '@/features/areas/areaNavigation';
import { useLocale } from '@/i18n/useLocale';
import { contentColumn, spacing } from '@/theme/metrics';

import { GuideCards } from './GuideCards';
import { GuideCategoryChips } from './GuideCategoryChips';
import { GuideFallback } from './GuideFallback';
import { GuideMap } from './GuideMap';
import { listGuidePlaces } from './guidePlaces';
import { useAreaGuide, useCategoryParam } from './useAreaGuide';

function LoadedMapScreen({ guide }: { guide: AreaGuide }): ReactElement {
  const { t } = useTranslation('area');
  const name = guide.area.name[useLocale()];
  const [category] = useCategoryParam();
  const places = useMemo(() => listGuidePlaces(guide, category), [guide, category]);
  const parentHref = getAreaHref(guide.area);
  return (
    <Screen
      fullWidth
      title={name}
      edges={['top', 'bottom']}
      header={
        <ScreenHeader
          hasBackButton
          title={name}
          subtitle={t('essentials')}
          parentHref={parentHref}
        />
      }
    >
      <View style={[contentColumn, styles.chips]}>
        <GuideCategoryChips guide={guide} />
      </View>
      <GuideMap isInteractive areaName={name} places={places} />
      <View style={[contentColumn, styles.cards]}>
        <GuideCards places={places} />
      </View>
    </Screen>
  );
}

export function AreaMapScreen(): ReactElement {
  const query = useAreaGuide();
  const guide = query.data;
  if (!guide) return <GuideFallback query={query} />;
  if (guide.highlightIds.length === 0) return <Redirect href={getAreaHref(guide.area)} />;
  return <LoadedMapScreen guide={guide} />;
}

const styles = StyleSheet.create({
  chips: { paddingBottom: spacing.sm },
  cards: { paddingVertical: spacing.sm },
});
