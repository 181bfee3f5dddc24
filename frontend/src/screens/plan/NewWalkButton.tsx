import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { pickTrackFile } from '@/features/walks/pickTrackFile';
import { OPEN_TRACK_PATH } from '@/services/track-files/pendingTrackFile';
import type { IconName } from '@/theme/icons';

const ACTIONS = [
  { name: 'file', icon: 'folder-open', href: OPEN_TRACK_PATH },
  { name: 'draw', icon: 'gesture', href: '/draw-walk' },
  { name: 'loop', icon: 'loop', href: '/find-loop' },
  { name: 'record', icon: 'radio-button-checked', href: '/record' },
] as const satisfies { name: string; icon: IconName; href: Href }[];

export function NewWalkButton(): ReactElement {
  const { t } = useTranslation('walks');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openScreen(href: Href): Promise<void> {
    // iOS presents no picker while the sheet is closing.
    if (href === OPEN_TRACK_PATH && !(await pickTrackFile())) return;
    setIsSheetOpen(false);
    router.push(href);
  }

  return (
    <>
      <Button icon="add" label={t('create.title')} onPress={() => setIsSheetOpen(true)} />
      <Sheet visible={isSheetOpen} title={t('create.title')} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {ACTIONS.map(({ name, icon, href }) => (
            <ListRow
              key={name}
              icon={icon}
              label={t(`create.${name}.label`)}
              description={t(`create.${name}.description`)}
              onPress={() => void openScreen(href)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
