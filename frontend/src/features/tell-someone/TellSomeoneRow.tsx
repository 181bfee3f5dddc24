import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

import { TellSomeoneSheet } from './TellSomeoneSheet';
import type { SharedHike } from './useHikeMessage';

export function TellSomeoneRow({ date, ...hike }: SharedHike & { date?: string }): ReactElement {
  const { t } = useTranslation('tellSomeone');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="sms"
        label={t('title')}
        description={t('description')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TellSomeoneSheet hike={hike} date={date} onClose={() => setIsOpen(false)} />}
    </>
  );
}
