import type { MergeCounts } from '@vadrouille/domain/backup/merge-items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

import type { RestoreReport } from './restoreBackup';

const ITEM_TYPES = ['walks', 'favorites', 'checklists', 'trips'] as const;

export function RestoreSummary({ report }: { report: RestoreReport }): ReactElement {
  const { t } = useTranslation('backup');

  function formatCounts(field: keyof MergeCounts): string {
    return ITEM_TYPES.flatMap((type) => {
      const count = report[type]?.[field];
      return count ? t(`counts.${type}`, { count }) : [];
    }).join(', ');
  }

  const restored = formatCounts('restoredCount');
  const present = formatCounts('presentCount');
  const overLimit = formatCounts('overLimitCount');
  const message = [
    restored && t('result.restored', { items: restored }),
    present && t('result.present', { items: present }),
  ]
    .filter(Boolean)
    .join('\n');
  return (
    <>
      {message !== '' && <Banner tone="success" message={message} />}
      {overLimit !== '' && (
        <Banner tone="warning" message={t('result.overLimit', { items: overLimit })} />
      )}
      {message === '' && overLimit === '' && <Banner message={t('result.empty')} />}
    </>
  );
}
