import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

const RECENT_MONTH_COUNT = 24;

/** Lists recent months as YYYY-MM, newest first. `initialMonth` leads, so that it is in view. */
function listMonthOptions(initialMonth: string | null): string[] {
  const today = new Date();
  const months = Array.from({ length: RECENT_MONTH_COUNT }, (_, index) =>
    new Date(Date.UTC(today.getFullYear(), today.getMonth() - index)).toISOString().slice(0, 7),
  );
  return initialMonth === null ? months : [...new Set([initialMonth, ...months])];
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
      <View style={styles.chips}>
        <HorizontalRow label={t('form.visitMonth')}>
          {months.map((month) => (
            <Chip
              key={month}
              label={capitalizeText(formatMonth(month))}
              selected={month === value}
              onPress={() => onChange(month === value ? null : month)}
            />
          ))}
        </HorizontalRow>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.lg },
});
