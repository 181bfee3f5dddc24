import { useMutation, useQueryClient } from '@tanstack/react-query';
import { BackupError } from '@vadrouille/domain/backup/backup-format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { invalidateWalkQueries } from '@/features/walks/invalidateWalkQueries';
import type { PickedFile } from '@/services/files/pickedFile';
import { pickFile } from '@/services/files/pickFile';
import { findWalk, listWalks } from '@/services/walks/walksStore';

import { exportBackup } from './exportBackup';
import { restoreBackup } from './restoreBackup';
import { RestoreSummary } from './RestoreSummary';

export function BackupRow(): ReactElement {
  const { t } = useTranslation('backup');
  const queryClient = useQueryClient();
  const [isOpen, setIsOpen] = useState(false);
  const [progressPct, setProgressPct] = useState(0);
  const updateProgress = (progress: number): void => setProgressPct(Math.floor(100 * progress));
  // The sheet can be closed during the work, and reopens with its result.
  const callbacks = { onMutate: () => setProgressPct(0), onSettled: () => setIsOpen(true) };
  const exportMutation = useMutation({
    ...callbacks,
    mutationFn: () => exportBackup(updateProgress),
  });
  const restoreMutation = useMutation({
    ...callbacks,
    mutationFn: (file: PickedFile) => {
      const previousWalks = listWalks();
      return restoreBackup(file, updateProgress).finally(() => {
        for (const { id, updatedAt } of previousWalks) {
          if (findWalk(id)?.updatedAt !== updatedAt) void invalidateWalkQueries(queryClient, id);
        }
      });
    },
  });
  const isPending = exportMutation.isPending || restoreMutation.isPending;
  const { data: omittedWalks } = exportMutation;
  const { data: report, error } = restoreMutation;

  function clearResults(): void {
    if (isPending) return;
    exportMutation.reset();
    restoreMutation.reset();
  }

  function startExport(): void {
    clearResults();
    exportMutation.mutate();
  }

  async function startRestore(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    clearResults();
    restoreMutation.mutate(file);
  }

  function closeSheet(): void {
    clearResults();
    setIsOpen(false);
  }

  const footer = (
    <>
      <Button
        icon="save-alt"
        label={t('export')}
        loading={exportMutation.isPending}
        disabled={isPending}
        onPress={startExport}
      />
      <Button
        variant="secondary"
        icon="settings-backup-restore"
        label={t('restore')}
        loading={restoreMutation.isPending}
        disabled={isPending}
        onPress={() => void startRestore()}
      />
    </>
  );
  return (
    <>
      <ListRow icon="save-alt" label={t('title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet visible title={t('title')} footer={footer} onClose={closeSheet}>
          <Text>{t('description')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('details')}
          </Text>
          {isPending && <ProgressBar label={t('progress')} value={progressPct} max={100} />}
          {omittedWalks?.length === 0 && <Banner message={t('exported')} />}
          {omittedWalks && omittedWalks.length > 0 && (
            <Banner
              tone="warning"
              message={t('omitted', { names: omittedWalks.map(({ name }) => name).join(', ') })}
            />
          )}
          {exportMutation.isError && <Banner tone="danger" message={t('exportFailed')} />}
          {report && <RestoreSummary report={report} />}
          {error instanceof BackupError ? (
            <Banner tone="danger" title={t('unchanged')} message={t(`errors.${error.code}`)} />
          ) : (
            error && <Banner tone="danger" message={t('restoreFailed')} />
          )}
        </Sheet>
      )}
    </>
  );
}
