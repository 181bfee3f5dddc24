import { useMutation } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { GPX_MEDIA_TYPE } from '@vadrouille/domain/trails/write-gpx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useErrorText } from '@/i18n/useErrorText';
import { useApi } from '@/services/api/useApi';
import { createFileName } from '@/services/files/createFileName';
import { saveFile } from '@/services/files/saveFile';
import { showToast } from '@/services/toasts';

export function GpxExportButton({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation('trails');
  const api = useApi();
  const { describeError } = useErrorText();
  const { mutate: exportGpx, isPending } = useMutation({
    mutationFn: async () =>
      saveFile({
        name: createFileName(place, 'gpx'),
        mimeType: GPX_MEDIA_TYPE,
        content: await api.sendRequest(PLACE_ENDPOINTS.exportTrailGpx, {
          params: { id: place.id },
        }),
      }),
    onError: (error) => showToast({ tone: 'error', message: describeError(error) }),
  });
  return (
    <Button
      variant="secondary"
      icon="file-download"
      label={t('exportGpx')}
      loading={isPending}
      onPress={exportGpx}
    />
  );
}
