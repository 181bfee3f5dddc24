import { TRAIL_DIFFICULTIES } from '@vadrouille/domain/trails/trail-attributes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Switch } from '@/components/ui/Switch';

import { durationIdSchema } from './durationOptions';
import { FilterSection } from './FilterSection';
import { toggleDifficulty, updateHikeFilters, useFiltersStore } from './filtersStore';

/** The filter sheet's sections that keep only hikes. */
export function HikeFilters(): ReactElement {
  const { t } = useTranslation(['filters', 'trails']);
  const { difficulties, durationId, isLoop } = useFiltersStore();
  return (
    <>
      <FilterSection title={t('hikes.difficulty')}>
        {TRAIL_DIFFICULTIES.map((difficulty) => (
          <Chip
            key={difficulty}
            label={t(`trails:difficulty.${difficulty}`)}
            selected={difficulties.includes(difficulty)}
            onPress={() => toggleDifficulty(difficulty)}
          />
        ))}
      </FilterSection>
      <FilterSection title={t('hikes.duration')}>
        {durationIdSchema.options.map((id) => (
          <Chip
            key={id}
            label={t(`hikes.durations.${id}`)}
            selected={id === durationId}
            onPress={() => updateHikeFilters({ durationId: id === durationId ? null : id })}
          />
        ))}
      </FilterSection>
      <Switch
        label={t('hikes.loop')}
        labelVariant="bodyStrong"
        value={isLoop}
        onValueChange={(value) => updateHikeFilters({ isLoop: value })}
      />
    </>
  );
}
