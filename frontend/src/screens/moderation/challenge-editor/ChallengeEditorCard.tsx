import { MODERATION_SCREEN_ENDPOINTS } from '@vadrouille/domain/api/moderation-screen';
import type { Challenge } from '@vadrouille/domain/challenges/challenge';
import { canOpenEarly } from '@vadrouille/domain/challenges/schedule';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FormError } from '@/components/ui/FormError';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { useChallengeText } from '@/features/challenges/useChallengeText';
import { DeleteButton } from '@/features/uploads/DeleteButton';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';

import { ChallengeSheet } from './ChallengeSheet';
import { useChallengeMutation } from './useChallengeMutation';

const STATUS_ICONS = {
  upcoming: 'schedule',
  open: 'photo-camera',
  closed: 'lock-outline',
} as const;

export function ChallengeEditorCard({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatMonth } = useFormatters();
  const { theme, schedule } = useChallengeText(challenge);
  const [overlay, setOverlay] = useState<'form' | 'confirmation' | null>(null);
  const { id, month, status, winner } = challenge;
  const action = status === 'upcoming' ? 'open' : 'close';
  const actionText = t(`editor.${action}`, { returnObjects: true });
  const mutation = useChallengeMutation((api) =>
    api.sendRequest(MODERATION_SCREEN_ENDPOINTS[`${action}Challenge`], { params: { id } }),
  );
  const deletion = useChallengeMutation((api) =>
    api.sendRequest(MODERATION_SCREEN_ENDPOINTS.deleteChallenge, { params: { id } }),
  );

  function applyAction(): void {
    setOverlay(null);
    mutation.mutate();
  }

  return (
    <Card role="article" aria-label={theme} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Heading level={2} variant="subtitle">
            {theme}
          </Heading>
          <Text variant="caption" color="textSecondary">
            {`${capitalizeText(formatMonth(month))} · ${schedule}`}
          </Text>
        </View>
        {status === 'upcoming' && (
          <DeleteButton
            isIconOnly
            {...t('editor.deletion', { returnObjects: true })}
            loading={deletion.isPending}
            onConfirm={deletion.mutate}
          />
        )}
      </View>
      <View style={styles.row}>
        <Badge icon={STATUS_ICONS[status]} label={t(`editor.statuses.${status}`)} />
        {winner?.author?.displayName && (
          <Badge tone="warning" icon="emoji-events" label={winner.author.displayName} />
        )}
      </View>
      <FormError error={mutation.error ?? deletion.error} />
      <ButtonRow>
        <Button variant="secondary" label={t('actions.edit')} onPress={() => setOverlay('form')} />
        {(status === 'open' || (status === 'upcoming' && canOpenEarly(month, new Date()))) && (
          <Button
            variant="secondary"
            label={actionText.confirmLabel}
            loading={mutation.isPending}
            onPress={() => setOverlay('confirmation')}
          />
        )}
      </ButtonRow>
      {overlay === 'form' && (
        <ChallengeSheet challenge={challenge} onClose={() => setOverlay(null)} />
      )}
      {overlay === 'confirmation' && (
        <ConfirmDialog
          {...actionText}
          visible
          destructive={action === 'close'}
          onConfirm={applyAction}
          onCancel={() => setOverlay(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row' },
  texts: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
