import type { AreaReference } from '@vadrouille/domain/areas/area-reference';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme/metrics';

import { AREA_ICONS } from './areaIcons';
import { openArea } from './areaNavigation';

interface AreaChipsProps {
  label: string;
  areas: readonly AreaReference[];
}

/** Links to the page of each area. */
export function AreaChips({ label, areas }: AreaChipsProps): ReactElement {
  const locale = useLocale();
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {areas.map((area) => (
        <Chip
          key={area.id}
          icon={AREA_ICONS[area.kind]}
          label={area.name[locale]}
          onPress={() => openArea(area)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
