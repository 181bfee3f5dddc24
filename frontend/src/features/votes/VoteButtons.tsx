import type { VoteKind, VoteTargetType } from '@vadrouille/domain/votes/vote';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useSessionUser } from '@/services/session/session';
import { spacing } from '@/theme/metrics';

import { ReactionButton } from './ReactionButton';
import { RemoveButton } from './RemoveButton';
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
  /** True for an entry of a closed challenge, whose Helpful votes are final. */
  isVotingClosed?: boolean;
  /** Other buttons of the row, after Helpful. */
  children?: ReactNode;
}

/** The author of `content` sees its Helpful count and no vote buttons. A moderator can remove it. */
export function VoteButtons({
  targetType,
  content,
  isOnImage = false,
  hasFlagLabel = true,
  isVotingClosed = false,
  children,
}: VoteButtonsProps): ReactElement {
  const { t } = useTranslation(['votes', 'challenges']);
  const user = useSessionUser();
  const isAuthor = user?.id === content.userId;
  const isModerator = user?.role === 'moderator';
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
      {isVotingClosed ? (
        <Text variant="label" color={defaultColor} style={styles.finalCount}>
          {t('challenges:finalVotes', { count: helpfulCount })}
        </Text>
      ) : (
        renderButton(
          'helpful',
          helpfulCount > 0 ? t('helpfulTotal', { total: helpfulCount }) : t('helpful'),
        )
      )}
      {children}
      <View style={styles.trailingButtons}>
        {!(isVotingClosed && viewerVote === 'helpful') &&
          renderButton('flag', t('flag'), hasFlagLabel && !isModerator ? undefined : '')}
        {isModerator && (
          <RemoveButton
            key={content.id}
            targetType={targetType}
            targetId={content.id}
            color={defaultColor}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm, marginTop: -spacing.xs },
  finalCount: { alignSelf: 'center', padding: spacing.sm },
  trailingButtons: { flexDirection: 'row', marginStart: 'auto' },
});
