import type { Assessment } from '@vadrouille/domain/conditions/outing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { getTonalColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { HEADLINE_STYLES, selectHeadline } from './answerStyle';

export const ANSWER_CARD_HEIGHT = 66;

interface AnswerCardProps {
  assessment: Assessment;
  headline: string;
  lines: readonly string[];
  /** Without it the card is plain text. */
  onPress?: () => void;
}

export function AnswerCard({
  assessment,
  headline,
  lines,
  onPress,
}: AnswerCardProps): ReactElement {
  const { t } = useTranslation('conditions');
  const { icon, tone } = HEADLINE_STYLES[selectHeadline(assessment)];
  const style = [
    styles.card,
    { backgroundColor: getTonalColors(useTheme().colors, tone).container },
  ];
  const content = (
    <>
      <Icon name={icon} color={tone} size={26} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{headline}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View role="status" style={style}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      testID="answer"
      aria-label={[headline, ...lines].join(', ')}
      accessibilityHint={t('hint')}
      style={style}
      onPress={() => onPress()}
    >
      {content}
      <Icon name="chevron-right" color="textSecondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
  },
  texts: { flex: 1 },
});
