import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { DangerReportSheet } from './DangerReportSheet';

/** Reports a danger on the destination of a navigation. */
export function ReportDangerButton({ plan }: { plan: NavigationPlan }): ReactElement {
  const { t } = useTranslation('dangers');
  const [isOpen, setIsOpen] = useState(false);
  const { destination } = plan;
  return (
    <>
      <IconButton
        variant="surface"
        icon="warning"
        label={t('form.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DangerReportSheet
          place={{ ...destination, id: destination.placeId }}
          trail={plan.kind === 'trail' ? plan.trail : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
