import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text, type TextProps } from './Text';

/** Text above either limit is collapsed. */
const COLLAPSE_THRESHOLD = { length: 320, lineCount: 6 };
/** The limits of collapsed text. */
const EXCERPT_LIMIT = { length: 220, lineCount: 4 };

/** Truncates a long `text` between two words. Returns undefined when it is within the limits. */
function createExcerpt(text: string): string | undefined {
  const lines = text.split('\n');
  if (
    [...text].length <= COLLAPSE_THRESHOLD.length &&
    lines.length <= COLLAPSE_THRESHOLD.lineCount
  ) {
    return undefined;
  }
  const characters = [...lines.slice(0, EXCERPT_LIMIT.lineCount).join('\n'), ' '];
  return `${characters
    .slice(0, EXCERPT_LIMIT.length)
    .join('')
    .replace(/[\s.,;:]*\s\S*$/, '')}…`;
}

export function CollapsibleText({
  text,
  ...textProps
}: TextProps & { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = createExcerpt(text);
  return (
    <View>
      <Text selectable {...textProps}>
        {excerpt && !isExpanded ? excerpt : text}
      </Text>
      {excerpt && (
        <PressableScale
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text variant="label" color="accentText">
            {t(isExpanded ? 'actions.collapse' : 'actions.expand')}
          </Text>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={20} color="accentText" />
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -spacing.sm,
  },
});
