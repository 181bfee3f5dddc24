import { MONTHS } from '@vadrouille/domain/climate/climate';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

import { FilterSection } from './FilterSection';
import { selectPeriod, useFiltersStore } from './filtersStore';
import { usePeriodLabels } from './usePeriodLabels';

export function MonthFilter(): ReactElement {
  const { t } = useTranslation('filters');
  const { formatMonthName } = usePeriodLabels();
  const bestMonth = useFiltersStore((filters) => filters.bestMonth);
  return (
    <FilterSection title={t('month.title')} hint={t('month.hint')}>
      {MONTHS.map((month) => (
        <Chip
          key={month}
          label={capitalizeText(formatMonthName(month))}
          selected={month === bestMonth}
          onPress={() => selectPeriod({ bestMonth: month === bestMonth ? null : month })}
        />
      ))}
    </FilterSection>
  );
}
