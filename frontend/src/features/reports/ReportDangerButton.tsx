import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { DangerReportSheet } from './DangerReportSheet';

/** Reports a danger anywhere along a navigation. */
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
          route={plan.kind === 'route' ? plan.route : undefined}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
