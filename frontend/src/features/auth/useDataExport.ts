import { useMutation } from '@tanstack/react-query';
import { ACCOUNT_ENDPOINTS } from '@vadrouille/domain/api/accounts';

import { useErrorText } from '@/i18n/useErrorText';
import { fetchResponse } from '@/services/api/fetchResponse';
import { useApi } from '@/services/api/useApi';
import { saveFile } from '@/services/files/saveFile';
import { showToast } from '@/services/toasts';

export function useDataExport(): { isExporting: boolean; exportData: () => void } {
  const api = useApi();
  const { describeError } = useErrorText();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { body: content } = await fetchResponse(api, ACCOUNT_ENDPOINTS.exportAccountData.path);
      await saveFile({ name: 'vadrouille-export.zip', mimeType: 'application/zip', content });
    },
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
  });

  function exportData(): void {
    if (!isPending) mutate();
  }

  return { isExporting: isPending, exportData };
}
