import { EXPLORER_ENDPOINTS } from '@vadrouille/domain/api/explorers';
import type { PublicProfile } from '@vadrouille/domain/explorers/public-profile';
import {
  userProblemSchema,
  type UserReportInput,
  userReportInputSchema,
} from '@vadrouille/domain/moderation/user-report';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useExplorerGate } from '@/features/auth/useExplorerGate';
import { useBlockMutation } from '@/features/explorers/useBlockMutation';
import { ReportSheet } from '@/features/reports/ReportSheet';
import { useApi } from '@/services/api/useApi';
import { useSessionUser } from '@/services/session/session';
import { spacing } from '@/theme/metrics';

/** Block and Report. Renders nothing on the user's own profile. */
export function ExplorerActions({ profile }: { profile: PublicProfile }): ReactElement | null {
  const { t } = useTranslation(['explorers', 'reports']);
  const api = useApi();
  const user = useSessionUser();
  const runAsExplorer = useExplorerGate();
  const { id, displayName: name, isBlocked } = profile;
  const blockMutation = useBlockMutation(id);
  const [dialog, setDialog] = useState<'block' | 'report' | null>(null);
  if (user?.id === id) return null;

  function toggleBlock(): void {
    if (isBlocked) blockMutation.mutate('unblock');
    // The gate would reject a suspended user, who may still block.
    else if (user) setDialog('block');
    else runAsExplorer(() => setDialog('block'));
  }

  async function sendReport(report: UserReportInput): Promise<{ status: 'sent' }> {
    await api.sendRequest(EXPLORER_ENDPOINTS.reportExplorer, { params: { id }, body: report });
    return { status: 'sent' };
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="text"
        icon="block"
        label={t(isBlocked ? 'block.undo' : 'block.action')}
        loading={blockMutation.isPending}
        onPress={toggleBlock}
      />
      <Button
        variant="text"
        icon="outlined-flag"
        label={t('reports:action')}
        onPress={() => setDialog('report')}
      />
      <ConfirmDialog
        destructive
        visible={dialog === 'block'}
        title={t('block.question', { name })}
        message={t('block.effect')}
        confirmLabel={t('block.action')}
        onConfirm={() => {
          setDialog(null);
          blockMutation.mutate('block');
        }}
        onCancel={() => setDialog(null)}
      />
      {dialog === 'report' && (
        <ReportSheet
          title={t('report.title', { name })}
          question={t('report.question')}
          options={userProblemSchema.options.map((value) => ({
            value,
            label: t(`report.problems.${value}`),
          }))}
          inputSchema={userReportInputSchema}
          sendReport={sendReport}
          onClose={() => setDialog(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
});
