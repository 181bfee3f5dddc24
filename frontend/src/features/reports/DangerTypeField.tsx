import type { DangerType } from '@vadrouille/domain/dangers/danger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { OptionList } from '@/components/ui/OptionList';
import { useDangerTypeOptions } from '@/features/dangers/dangerText';
import { spacing } from '@/theme/metrics';

interface DangerTypeFieldProps {
  value: DangerType | null;
  onChange: (value: DangerType | null) => void;
}

/** Collapses to the selected type, so that the pin shows without scrolling. */
export function DangerTypeField({ value, onChange }: DangerTypeFieldProps): ReactElement {
  const { t } = useTranslation('dangers');
  const options = useDangerTypeOptions().filter((option) => !value || option.value === value);
  return (
    <View style={styles.row}>
      <View style={styles.options}>
        <OptionList
          title={t('form.question')}
          options={options}
          value={value}
          onSelect={onChange}
        />
      </View>
      {value && (
        <IconButton
          icon="edit"
          color="primary"
          label={t('form.changeType')}
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  options: { flex: 1 },
});
