import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { usePreferences } from '@/services/preferences';
import { spacing } from '@/theme/metrics';

import { listTargetValues, type LoopTarget, TARGET_KINDS } from './loopTarget';

/** Writes the choice to the screen's parameters. */
export function LoopTargetPicker({ kind, value }: LoopTarget): ReactElement {
  const { t } = useTranslation('walkPlanning');
  const { formatDistance, formatDuration } = useFormatters();
  const values = listTargetValues(kind, usePreferences().units);

  function renderStepButton(step: 1 | -1): ReactElement {
    const nextValue = values[values.indexOf(value) + step];
    return (
      <IconButton
        variant="surface"
        isRepeatable
        icon={step > 0 ? 'add' : 'remove'}
        label={t(step > 0 ? 'loops.longer' : 'loops.shorter')}
        disabled={nextValue === undefined}
        onPress={() => router.setParams({ value: String(nextValue) })}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.kinds}>
        <SegmentedControl
          label={t('loops.targetLabel')}
          options={TARGET_KINDS.map((name) => ({ value: name, label: t(`loops.kinds.${name}`) }))}
          value={kind}
          onChange={(name) => router.setParams({ kind: name, value: undefined })}
        />
      </View>
      <View style={styles.stepper}>
        {renderStepButton(-1)}
        <Text variant="bodyStrong" aria-live="polite" style={styles.value}>
          {kind === 'distanceKm' ? formatDistance(value) : formatDuration(value)}
        </Text>
        {renderStepButton(1)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  kinds: { flexGrow: 1, flexBasis: 144 },
  stepper: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  value: { flexGrow: 1, minWidth: 84, textAlign: 'center' },
});
