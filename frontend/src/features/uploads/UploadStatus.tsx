import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { useErrorText } from '@/i18n/useErrorText';

import { useUploadStatus } from './attemptsStore';
import type { UploadRejection } from './uploadRejection';
import type { Upload } from './uploadsStore';

const STATUS_BADGES = {
  sending: { icon: 'cloud-upload', tone: 'info' },
  waiting: { icon: 'cloud-queue', tone: 'info' },
  rejected: { icon: 'error-outline', tone: 'danger' },
} as const;

export function UploadBadge({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation('uploads');
  const status = useUploadStatus(upload);
  return <Badge {...STATUS_BADGES[status]} label={t(`status.${status}`)} />;
}

export function UploadRejectionBanner({ refusal }: { refusal: UploadRejection }): ReactElement {
  const { describeErrorCode, describeFieldCode } = useErrorText();
  const fieldMessages = new Set(Object.values(refusal.fields).map(describeFieldCode));
  return (
    <Banner
      tone="danger"
      message={[...fieldMessages].join('\n') || describeErrorCode(refusal.code)}
    />
  );
}
