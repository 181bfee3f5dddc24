import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import type { Suggestion } from './useSuggestions';

interface SuggestionRowProps {
  suggestions: readonly Suggestion[];
  onSelect: (suggestion: Suggestion) => void;
}

/** One row, so that the results below stay visible. It follows the field in the focus order. */
export function SuggestionRow({ suggestions, onSelect }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const status = suggestions.length > 0 ? t('suggestionCount', { count: suggestions.length }) : '';
  useAnnouncement(status);

  function renderSuggestion(suggestion: Suggestion): ReactElement {
    const { path, name, icon, isNamed } = suggestion;
    const title = isNamed ? t('discover', { name }) : name;
    const description = isNamed ? t('discoverHint') : suggestion.description;
    return (
      <PressableScale
        key={path}
        role="link"
        aria-label={`${title}, ${description}`}
        onPress={() => onSelect(suggestion)}
        style={[styles.suggestion, isNamed && styles.namedSuggestion]}
      >
        <Icon name={icon} size={20} color="primary" />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {description}
          </Text>
        </View>
      </PressableScale>
    );
  }

  return (
    <View>
      {/* A live region must exist before its text changes. */}
      <Text aria-live="polite" style={styles.status}>
        {status}
      </Text>
      {suggestions.length > 0 && (
        // The key resets the scroll offset when the best suggestion changes.
        <HorizontalRow key={suggestions[0]?.path} label={t('suggestions')}>
          {suggestions.map(renderSuggestion)}
        </HorizontalRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: 'transparent' },
  suggestion: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: 310,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  namedSuggestion: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  texts: { flexShrink: 1 },
}));
