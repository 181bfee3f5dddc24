import { type ReactElement, type Ref, useId, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const errorId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(error);
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        {...(Platform.OS === 'web' &&
          hasError && { 'aria-invalid': true, 'aria-describedby': errorId })}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          style,
        ]}
      />
      {hasError && (
        <Text id={errorId} role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: MIN_TOUCH_TARGET * 2, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
