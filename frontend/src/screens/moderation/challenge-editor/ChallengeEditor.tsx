import { MODERATION_SCREEN_ENDPOINTS } from '@vadrouille/domain/api/moderation-screen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { spacing } from '@/theme/metrics';

import { listFreeMonths } from './challengeDraft';
import { ChallengeEditorCard } from './ChallengeEditorCard';
import { ChallengeSheet } from './ChallengeSheet';

export function ChallengeEditor(): ReactElement {
  const { t } = useTranslation('moderation');
  const query = usePagedQuery(MODERATION_SCREEN_ENDPOINTS.listChallenges);
  const [isPlanning, setIsPlanning] = useState(false);
  return (
    <>
      <PagedList
        query={query}
        header={
          <View style={styles.header}>
            <Button
              icon="add"
              label={t('editor.plan')}
              disabled={!query.data}
              onPress={() => setIsPlanning(true)}
            />
            <Text variant="caption" color="textSecondary">
              {t('editor.introduction')}
            </Text>
          </View>
        }
        renderItem={(challenge) => <ChallengeEditorCard challenge={challenge} />}
        emptyState={null}
      />
      {isPlanning && (
        <ChallengeSheet
          freeMonths={listFreeMonths(query.data ?? [])}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
