import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <View style={styles.links}>
      <Button variant="text" label={t('terms.title')} onPress={() => router.push('/terms')} />
      <Button variant="text" label={t('privacy.title')} onPress={() => router.push('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
