import type { Place } from '@vadrouille/domain/places/place';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/useLocale';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { createExcerpt, selectDescription } from './descriptionText';

/** The prop from which a screen reader chooses its voice. */
const LANGUAGE_PROP = Platform.OS === 'web' ? 'lang' : 'accessibilityLanguage';

export function DescriptionSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const description = selectDescription(place, locale);
  if (!description) return null;

  const excerpt = createExcerpt(description.text);
  return (
    <View>
      {description.locale !== locale && (
        <View style={[styles.row, styles.languageNote]}>
          <Icon name="translate" size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t(`description.onlyIn.${description.locale}`)}
          </Text>
        </View>
      )}
      <Text selectable {...{ [LANGUAGE_PROP]: description.locale }}>
        {excerpt && !isExpanded ? excerpt : description.text}
      </Text>
      {excerpt && (
        <PressableScale
          aria-expanded={isExpanded}
          style={[styles.row, styles.toggle]}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="label" color="accentText">
            {t(isExpanded ? 'description.collapse' : 'description.expand')}
          </Text>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={20} color="accentText" />
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  languageNote: { marginBottom: spacing.xs },
  toggle: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_TARGET, marginBottom: -spacing.sm },
});
