import type { VoteKind, VoteTargetType } from '@vadrouille/domain/votes/vote';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useSessionUser } from '@/services/session/session';
import { spacing } from '@/theme/metrics';

import { ReactionButton } from './ReactionButton';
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
  /** False leaves only the icon of Not appropriate. */
  hasFlagLabel?: boolean;
  /** Other buttons of the row, after Helpful. */
  children?: ReactNode;
}

/** The author of `content` sees its Helpful count and no vote buttons. */
export function VoteButtons({
  targetType,
  content,
  isOnImage = false,
  hasFlagLabel = true,
  children,
}: VoteButtonsProps): ReactElement {
  const { t } = useTranslation('votes');
  const isAuthor = useSessionUser()?.id === content.userId;
  const { helpfulCount, viewerVote, toggleVote } = useVote(targetType, content);
  const defaultColor = isOnImage ? 'onScrim' : 'textSecondary';

  function renderButton(kind: VoteKind, label: string, text?: string): ReactElement {
    const { icon, selectedIcon, selectedColor } = APPEARANCES[kind];
    const isSelected = kind === viewerVote;
    return (
      <ReactionButton
        role="checkbox"
        aria-checked={isSelected}
        icon={isSelected ? selectedIcon : icon}
        label={label}
        text={text}
        color={isSelected && !isOnImage ? selectedColor : defaultColor}
        style={kind === 'flag' && styles.flag}
        onPress={() => toggleVote(kind)}
      />
    );
  }

  if (isAuthor) {
    return (
      <>
        {helpfulCount > 0 && (
          <Text variant="caption" color={defaultColor}>
            {t('helpfulReceived', { count: helpfulCount })}
          </Text>
        )}
        {Boolean(children) && <View style={styles.row}>{children}</View>}
      </>
    );
  }
  return (
    <View style={styles.row}>
      {renderButton(
        'helpful',
        helpfulCount > 0 ? t('helpfulTotal', { total: helpfulCount }) : t('helpful'),
      )}
      {children}
      {renderButton('flag', t('flag'), hasFlagLabel ? undefined : '')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm, marginTop: -spacing.xs },
  flag: { marginStart: 'auto' },
});
