import type { VoteKind, VoteTargetType } from '@vadrouille/domain/votes/vote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useSessionUser } from '@/services/session/session';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { useVote, type VotableContent } from './useVote';

const APPEARANCES = {
  helpful: { icon: 'thumb-up-off-alt', selectedIcon: 'thumb-up-alt', selectedColor: 'primary' },
  flag: { icon: 'outlined-flag', selectedIcon: 'flag', selectedColor: 'danger' },
} as const;

interface VoteButtonsProps {
  targetType: VoteTargetType;
  /** An item of a list in `VOTABLE_QUERY_KEYS`. */
  content: VotableContent;
  isOnImage?: boolean;
}

/** The author of `content` sees its Helpful count and no buttons. */
export function VoteButtons({
  targetType,
  content,
  isOnImage = false,
}: VoteButtonsProps): ReactElement | null {
  const { t } = useTranslation('votes');
  const isAuthor = useSessionUser()?.id === content.userId;
  const { helpfulCount, viewerVote, toggleVote } = useVote(targetType, content);
  const defaultColor = isOnImage ? 'onScrim' : 'textSecondary';

  function renderButton(kind: VoteKind, label: string): ReactElement {
    const { icon, selectedIcon, selectedColor } = APPEARANCES[kind];
    const isSelected = kind === viewerVote;
    const color = isSelected && !isOnImage ? selectedColor : defaultColor;
    return (
      <PressableScale
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        style={styles.button}
        onPress={() => toggleVote(kind)}
      >
        <Icon name={isSelected ? selectedIcon : icon} size={20} color={color} />
        <Text variant="label" color={color}>
          {label}
        </Text>
      </PressableScale>
    );
  }

  if (isAuthor) {
    return helpfulCount === 0 ? null : (
      <Text variant="caption" color={defaultColor}>
        {t('helpfulReceived', { count: helpfulCount })}
      </Text>
    );
  }
  return (
    <View style={styles.row}>
      {renderButton(
        'helpful',
        helpfulCount > 0 ? t('helpfulTotal', { total: helpfulCount }) : t('helpful'),
      )}
      {renderButton('flag', t('flag'))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginBottom: -spacing.sm,
  },
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
