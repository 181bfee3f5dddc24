import type { ReactElement } from 'react';

import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';

/** Without a maximum, a browser accepts years of up to six digits. */
const MAX_DATE = '9999-12-31';

export function DateField({
  label,
  value,
  minDate,
  error,
  onChange,
}: DateFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <Field label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={error !== undefined}
        value={value ?? ''}
        min={minDate}
        max={MAX_DATE}
        onChange={({ target }) =>
          onChange(target.value.length === MAX_DATE.length ? target.value : null)
        }
        style={{
          boxSizing: 'border-box',
          minHeight: MIN_TOUCH_TARGET + spacing.xs,
          padding: spacing.md,
          border: `1px solid ${error ? colors.danger : colors.borderStrong}`,
          borderRadius: radii.md,
          backgroundColor: colors.surface,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: 'system-ui, sans-serif',
          fontSize: typography.body.fontSize,
        }}
      />
    </Field>
  );
}
