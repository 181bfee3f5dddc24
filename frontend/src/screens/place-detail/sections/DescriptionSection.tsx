import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { CollapsibleText } from '@/components/ui/CollapsibleText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/useLocale';
import { spacing } from '@/theme/metrics';

import { selectDescription } from './descriptionText';

/** The prop from which a screen reader chooses its voice. */
const LANGUAGE_PROP = Platform.OS === 'web' ? 'lang' : 'accessibilityLanguage';

export function DescriptionSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const locale = useLocale();
  const description = selectDescription(place, locale);
  if (!description) return null;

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
      <CollapsibleText text={description.text} {...{ [LANGUAGE_PROP]: description.locale }} />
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
