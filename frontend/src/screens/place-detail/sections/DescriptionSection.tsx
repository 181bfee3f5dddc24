import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { CollapsibleText } from '@/components/ui/CollapsibleText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { useLocale } from '@/i18n/useLocale';
import { usePreferences } from '@/services/preferences';
import { spacing } from '@/theme/metrics';

import { convertQuantities } from './convertQuantities';
import { selectDescription } from './descriptionText';

/** The prop from which a screen reader chooses its voice. */
const LANGUAGE_PROP = Platform.OS === 'web' ? 'lang' : 'accessibilityLanguage';

export function DescriptionSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const locale = useLocale();
  const formatters = useFormatters();
  const { units } = usePreferences();
  const description = selectDescription(place, locale);
  if (!description) return null;
  // A composed line exists in both languages.
  const mayBeComposed = Boolean(place.descriptionFr && place.descriptionEn);
  const text =
    units === 'imperial' && mayBeComposed
      ? convertQuantities(description, formatters)
      : description.text;

  return (
    <View>
      {description.locale !== locale && (
        <View style={styles.languageNote}>
          <Icon name="translate" size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t(`description.onlyIn.${description.locale}`)}
          </Text>
        </View>
      )}
      <CollapsibleText text={text} {...{ [LANGUAGE_PROP]: description.locale }} />
    </View>
  );
}

const styles = StyleSheet.create({
  languageNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
});
