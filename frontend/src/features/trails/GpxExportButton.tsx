import { useMutation } from '@tanstack/react-query';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { splitSearchWords } from '@vadrouille/domain/search/normalize-search-text';
import { GPX_MEDIA_TYPE } from '@vadrouille/domain/trails/write-gpx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { useErrorText } from '@/i18n/useErrorText';
import { useApi } from '@/services/api/useApi';
import { saveFile } from '@/services/files/saveFile';
import { showToast } from '@/services/toasts';

/** Rejects other text, such as the page of a captive portal. */
const gpxTextSchema = z.string().includes('<gpx');

export function GpxExportButton({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation('trails');
  const api = useApi();
  const { describeError } = useErrorText();
  const { mutate: exportGpx, isPending } = useMutation({
    mutationFn: async () =>
      saveFile({
        name: `${splitSearchWords(place.name).join('-') || place.id}.gpx`,
        mimeType: GPX_MEDIA_TYPE,
        content: await api.get(`/places/${place.id}/trail/gpx`, gpxTextSchema),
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
