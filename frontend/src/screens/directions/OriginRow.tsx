import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

interface OriginRowProps {
  isPicked: boolean;
  /** Set when the origin is a known place. */
  name?: string;
  onChange: () => void;
}

export function OriginRow({ isPicked, name, onChange }: OriginRowProps): ReactElement {
  const { t } = useTranslation('directions');
  return (
    <View style={styles.row}>
      <Icon name={isPicked ? 'trip-origin' : 'my-location'} size={18} color="info" />
      <Text variant="label" style={styles.label}>
        {name ? t('origin.named', { name }) : t(isPicked ? 'origin.picked' : 'origin.position')}
      </Text>
      <Button
        variant="text"
        label={t('origin.change')}
        aria-label={t('origin.changeLabel')}
        onPress={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -spacing.sm },
  label: { flex: 1, paddingVertical: spacing.xs },
});
