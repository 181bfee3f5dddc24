import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { EmergencySheet } from './EmergencySheet';

export function EmergencyRow(): ReactElement {
  const { t } = useTranslation('emergency');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="sos"
          destructive
          label={t('title')}
          description={t('description')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && <EmergencySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
