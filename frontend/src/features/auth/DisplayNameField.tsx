import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/theme/metrics';

interface DisplayNameFieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
}

export function DisplayNameField(fieldProps: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        label={t('displayName.label')}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Text variant="caption" color="textSecondary">
        {t('displayName.note')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
