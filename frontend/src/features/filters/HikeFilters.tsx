import { TRAIL_DIFFICULTIES, TRAIL_SHAPES } from '@vadrouille/domain/trails/trail-attributes';
import { TRAIL_HIGHLIGHTS } from '@vadrouille/domain/trails/trail-highlights';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { HIGHLIGHT_ICONS, SHAPE_ICONS } from '@/features/trails/trailIcons';
import { usePreferences } from '@/services/preferences';

import { durationIdSchema } from './durationOptions';
import { FilterSection } from './FilterSection';
import {
  toggleDifficulty,
  toggleHighlight,
  toggleShape,
  updateHikeFilters,
  useFiltersStore,
} from './filtersStore';
import { HIKE_RANGE_NAMES, listRangeOptions } from './hikeRanges';
import { useRangeLabel } from './useRangeLabel';

function DetailedHikeFilters(): ReactElement {
  const { t } = useTranslation(['filters', 'trails']);
  const filters = useFiltersStore();
  const { units } = usePreferences();
  const formatRange = useRangeLabel();
  return (
    <>
      <FilterSection title={t('hikes.shape')}>
        {TRAIL_SHAPES.map((shape) => (
          <Chip
            key={shape}
            icon={SHAPE_ICONS[shape]}
            label={t(`trails:shapes.${shape}`)}
            selected={filters.shapes.includes(shape)}
            onPress={() => toggleShape(shape)}
          />
        ))}
      </FilterSection>
      <FilterSection title={t('hikes.highlight')}>
        {TRAIL_HIGHLIGHTS.map((highlight) => (
          <Chip
            key={highlight}
            icon={HIGHLIGHT_ICONS[highlight]}
            label={t(`hikes.highlights.${highlight}`)}
            selected={filters.highlights.includes(highlight)}
            onPress={() => toggleHighlight(highlight)}
          />
        ))}
      </FilterSection>
      {HIKE_RANGE_NAMES.map((name) => (
        <FilterSection key={name} title={t(`hikes.${name}`)}>
          {listRangeOptions(name, units, filters[name]).map((range) => (
            <Chip
              key={range}
              label={formatRange(name, range)}
              selected={range === filters[name]}
              onPress={() => updateHikeFilters({ [name]: range === filters[name] ? null : range })}
            />
          ))}
        </FilterSection>
      ))}
    </>
  );
}

/** The filter sheet's sections that keep only hikes. Most stay folded until hikes are sought. */
export function HikeFilters(): ReactElement {
  const { t } = useTranslation(['filters', 'trails']);
  const filters = useFiltersStore();
  const { categories, difficulties, durationId, shapes, highlights } = filters;
  const [isExpanded, setIsExpanded] = useState(
    categories.includes('trail') ||
      shapes.length + highlights.length > 0 ||
      HIKE_RANGE_NAMES.some((name) => filters[name] !== null),
  );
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
      {isExpanded ? (
        <DetailedHikeFilters />
      ) : (
        <Button
          variant="text"
          icon="expand-more"
          label={t('hikes.more')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
