import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HIGHLIGHT_ICONS, SHAPE_ICONS } from '@/features/trails/trailIcons';
import { useFormatters } from '@/i18n/useFormatters';

import {
  clearTown,
  toggleDifficulty,
  toggleHighlight,
  toggleShape,
  toggleVisitFeature,
  updateFilters,
} from './filtersStore';
import { HIKE_RANGE_NAMES } from './hikeRanges';
import { RemovableChip } from './RemovableChip';
import { usePeriodLabels } from './usePeriodLabels';
import { useRangeLabel } from './useRangeLabel';
import { useResolvedSearch } from './useResolvedSearch';
import { VISIT_FEATURE_ICONS } from './VisitFilters';

const RANGE_ICONS = { length: 'straighten', gain: 'north-east', height: 'terrain' } as const;

/** Removable chips for the filter sheet's choices that apply. A town's chip includes its radius. */
export function SheetFilterChips(): ReactElement {
  const { t } = useTranslation(['filters', 'trails']);
  const { formatDistance } = useFormatters();
  const { formatDayOption, formatMonthName } = usePeriodLabels();
  const search = useResolvedSearch();
  const { regionId, town, radiusKm, withChildren, difficulties, durationId } = search;
  const formatRange = useRangeLabel();
  const distance = radiusKm === null ? null : formatDistance(radiusKm);
  return (
    <>
      {search.day !== null && (
        <RemovableChip
          icon="event"
          label={formatDayOption(search.day)}
          onRemove={() => updateFilters({ day: null })}
        />
      )}
      {search.bestMonth !== null && (
        <RemovableChip
          icon="date-range"
          label={t('month.chip', { month: formatMonthName(search.bestMonth) })}
          onRemove={() => updateFilters({ bestMonth: null })}
        />
      )}
      {regionId !== null && (
        <RemovableChip
          icon="terrain"
          label={t(`regions.${regionId}`)}
          onRemove={() => updateFilters({ regionId: null })}
        />
      )}
      {town !== null && (
        <RemovableChip
          icon="location-city"
          label={distance === null ? town.name : `${distance} · ${town.name}`}
          onRemove={clearTown}
        />
      )}
      {town === null && distance !== null && (
        <RemovableChip
          icon="radar"
          label={t('radius.within', { distance })}
          onRemove={() => updateFilters({ radiusKm: null })}
        />
      )}
      {withChildren && (
        <RemovableChip
          icon="family-restroom"
          label={t('children.label')}
          onRemove={() => updateFilters({ withChildren: false })}
        />
      )}
      {search.openDay !== null && (
        <RemovableChip
          icon="schedule"
          label={t('visit.openChip', { day: formatDayOption(search.openDay) })}
          onRemove={() => updateFilters({ openDay: null })}
        />
      )}
      {search.visitFeatures.map((feature) => (
        <RemovableChip
          key={feature}
          icon={VISIT_FEATURE_ICONS[feature]}
          label={t(`visit.${feature}`)}
          onRemove={() => toggleVisitFeature(feature)}
        />
      ))}
      {search.lesserKnown && (
        <RemovableChip
          icon="diamond"
          label={t('lesserKnown.label')}
          onRemove={() => updateFilters({ lesserKnown: false })}
        />
      )}
      {difficulties.map((difficulty) => (
        <RemovableChip
          key={difficulty}
          icon="hiking"
          label={t(`trails:difficulty.${difficulty}`)}
          onRemove={() => toggleDifficulty(difficulty)}
        />
      ))}
      {durationId !== null && (
        <RemovableChip
          icon="schedule"
          label={t(`hikes.durations.${durationId}`)}
          onRemove={() => updateFilters({ durationId: null })}
        />
      )}
      {search.shapes.map((shape) => (
        <RemovableChip
          key={shape}
          icon={SHAPE_ICONS[shape]}
          label={t(`trails:shapes.${shape}`)}
          onRemove={() => toggleShape(shape)}
        />
      ))}
      {search.highlights.map((highlight) => (
        <RemovableChip
          key={highlight}
          icon={HIGHLIGHT_ICONS[highlight]}
          label={t(`hikes.highlightChips.${highlight}`)}
          onRemove={() => toggleHighlight(highlight)}
        />
      ))}
      {HIKE_RANGE_NAMES.map((name) => {
        const range = search[name];
        return (
          range !== null && (
            <RemovableChip
              key={name}
              icon={RANGE_ICONS[name]}
              label={t(`hikes.rangeChips.${name}`, { range: formatRange(name, range) })}
              onRemove={() => updateFilters({ [name]: null })}
            />
          )
        );
      })}
    </>
  );
}
