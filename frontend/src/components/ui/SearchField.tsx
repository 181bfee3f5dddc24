import { SEARCH_TEXT_MAX_LENGTH } from '@vadrouille/domain/places/limits';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useDebouncedInput } from './useDebouncedInput';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  /** Called when typing pauses, and at once on submit or clear. */
  onSearch: (text: string) => void;
  /** Called after `onSearch` when the search key is pressed. */
  onSubmit?: (text: string) => void;
  onFocus?: () => void;
  isLoading: boolean;
  autoFocus?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  placeholder,
  value,
  onSearch,
  onSubmit,
  onFocus,
  isLoading,
  autoFocus,
  trailing,
  style,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { text, changeText, commitText } = useDebouncedInput(value, onSearch);

  function clearText(): void {
    commitText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, style, isFocused && styles.focusedField]}>
      <View style={styles.leadingIcon}>
        {isLoading ? (
          <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
        ) : (
          <Icon name="search" color="textSecondary" />
        )}
      </View>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => {
          commitText(text);
          onSubmit?.(text);
        }}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        maxLength={SEARCH_TEXT_MAX_LENGTH}
        // Android otherwise wraps a long placeholder.
        numberOfLines={1}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('actions.clearSearch')}
          onPress={clearText}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primary },
  leadingIcon: { width: spacing.xl, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
