import { useQueryClient } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { WALK_NAME_MAX_LENGTH } from '@vadrouille/domain/walks/limits';
import type { WalkSummary } from '@vadrouille/domain/walks/walk';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import { deleteWeatherEntry } from '@/features/weather/weatherCache';
import { getQueryKey } from '@/services/api/queryKeys';
import { goBackOrReplace } from '@/services/navigation';
import { showRemovalToast, showToast } from '@/services/toasts';
import { WALKS_HREF } from '@/services/walks/walkNavigation';
import { updateWalk } from '@/services/walks/walksStore';
import { deleteWalk } from '@/services/walks/walkStorage';

export function EditWalkButton({ walk }: { walk: WalkSummary }): ReactElement {
  const { t } = useTranslation('walks');
  const queryClient = useQueryClient();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function renameWalk(name: string): void {
    updateWalk(walk.id, { name });
    void queryClient.invalidateQueries({
      queryKey: getQueryKey(PLACE_ENDPOINTS.getPlace, { params: { id: walk.id } }),
    });
    setIsSheetOpen(false);
  }

  function reportFailure(): void {
    showToast({ tone: 'error', message: t('storageFailed') });
  }

  function deleteWithUndo(): void {
    setIsSheetOpen(false);
    goBackOrReplace(WALKS_HREF);
    // The entry would keep the walk among Explore's recent places.
    deleteWeatherEntry(walk.id);
    deleteWalk(walk).then(
      (restoreWalk) =>
        showRemovalToast(t('deleted', { name: walk.name }), () => {
          restoreWalk().catch(reportFailure);
        }),
      reportFailure,
    );
  }

  return (
    <>
      <IconButton icon="edit" label={t('edit.title')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <TextEntrySheet
          title={t('edit.title')}
          fieldLabel={t('edit.name')}
          submitLabel={t('edit.save')}
          maxLength={WALK_NAME_MAX_LENGTH}
          initialText={walk.name}
          deleteAction={{ label: t('edit.delete'), onDelete: deleteWithUndo }}
          onSubmit={renameWalk}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
