import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { LANGUAGE_TAGS } from '@vadrouille/domain/i18n/locale';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useFormatters } from '@/i18n/useFormatters';
import { useLocale } from '@/i18n/useLocale';
import { useTheme } from '@/theme/useTheme';

import { Button } from './Button';
import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';

/** The pickers use the device's time zone, in which a timestamp with no offset is parsed. */
function parseLocalDate(date: string): Date {
  return new Date(`${date}T00:00:00`);
}

function formatLocalDate(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function DateField({
  label,
  value,
  minDate,
  error,
  onChange,
}: DateFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { formatDate } = useFormatters();
  const locale = useLocale();
  const pickerProps = {
    value: parseLocalDate(value ?? minDate),
    minimumDate: parseLocalDate(minDate),
    onValueChange: (_event: unknown, date: Date): void => onChange(formatLocalDate(date)),
  };
  return (
    <Field label={label} error={error}>
      {Platform.OS === 'android' ? (
        <Button
          variant="secondary"
          icon="event"
          label={value ? formatDate(pickerProps.value.toISOString()) : label}
          accessibilityHint={label}
          onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: 'date' })}
        />
      ) : (
        <DateTimePicker
          {...pickerProps}
          mode="date"
          display="inline"
          accessibilityLabel={label}
          locale={LANGUAGE_TAGS[locale]}
          themeVariant={scheme}
          accentColor={colors.primary}
        />
      )}
    </Field>
  );
}
