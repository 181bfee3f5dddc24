import type { VoteTarget } from '@vadrouille/domain/votes/vote';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DecisionSheet } from '@/features/moderation/DecisionSheet';
import { useDecisionMutation } from '@/features/moderation/moderationMutations';
import type { ColorToken } from '@/theme/colors';

import { ReactionButton } from './ReactionButton';

/** Lets a moderator reject visible content. */
export function RemoveButton({
  color,
  ...target
}: VoteTarget & { color: ColorToken }): ReactElement {
  const { t } = useTranslation('decisions');
  const mutation = useDecisionMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`removal.${target.targetType}`);
  return (
    <>
      <ReactionButton
        icon="gavel"
        label={label}
        text=""
        color={color}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DecisionSheet
          title={label}
          decision={{ ...target, action: 'reject' }}
          mutation={mutation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
