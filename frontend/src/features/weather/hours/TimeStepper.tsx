import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

interface StepAction {
  label: string;
  isDisabled: boolean;
}

interface TimeStepperProps {
  title: string;
  caption: string;
  earlier: StepAction;
  later: StepAction;
  onStep: (direction: 1 | -1) => void;
}

export function TimeStepper({
  title,
  caption,
  earlier,
  later,
  onStep,
}: TimeStepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        isRepeatable
        variant="surface"
        icon="chevron-left"
        label={earlier.label}
        disabled={earlier.isDisabled}
        onPress={() => onStep(-1)}
      />
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="subtitle" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {caption}
        </Text>
      </View>
      <IconButton
        isRepeatable
        variant="surface"
        icon="chevron-right"
        label={later.label}
        disabled={later.isDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
