import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipPicker } from '@/components/ui/ChipPicker';
import { Field } from '@/components/ui/Field';
import { useFormatters } from '@/i18n/useFormatters';

const RECENT_MONTH_COUNT = 24;

/** Lists recent months as YYYY-MM, newest first. An older `initialMonth` comes last. */
function listMonthOptions(initialMonth: string | null): string[] {
  const today = new Date();
  const months = Array.from({ length: RECENT_MONTH_COUNT }, (_, index) =>
    new Date(Date.UTC(today.getFullYear(), today.getMonth() - index)).toISOString().slice(0, 7),
  );
  return initialMonth === null ? months : [...new Set([...months, initialMonth])];
}

interface VisitMonthFieldProps {
  value: string | null;
  error?: string;
  onChange: (month: string | null) => void;
}

export function VisitMonthField({ value, error, onChange }: VisitMonthFieldProps): ReactElement {
  const { t } = useTranslation('reviews');
  const { formatMonth } = useFormatters();
  const [months] = useState(() => listMonthOptions(value));
  return (
    <Field label={t('form.visitMonth')} error={error}>
      <ChipPicker
        label={t('form.visitMonth')}
        chipRole="checkbox"
        options={months.map((month) => ({
          value: month,
          label: capitalizeText(formatMonth(month)),
        }))}
        value={value}
        onSelect={(month) => onChange(month === value ? null : month)}
      />
    </Field>
  );
}
