import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import {
  listingProblemSchema,
  listingReportInputSchema,
} from '@vadrouille/domain/moderation/listing-report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnqueueUpload } from '@/features/uploads/useEnqueueUpload';

import { ReportSheet } from './ReportSheet';

interface ListingReportSheetProps {
  place: PlaceReference;
  onClose: () => void;
}

export function ListingReportSheet({ place, onClose }: ListingReportSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const enqueueUpload = useEnqueueUpload();
  return (
    <ReportSheet
      title={t('title')}
      question={t('question')}
      options={listingProblemSchema.options.map((value) => ({
        value,
        label: t(`problems.${value}`),
      }))}
      inputSchema={listingReportInputSchema}
      sendReport={(report) =>
        enqueueUpload('listingReport', { placeId: place.id, placeName: place.name, report })
      }
      onClose={onClose}
    />
  );
}
