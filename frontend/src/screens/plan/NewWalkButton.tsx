import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { IconName } from '@/theme/icons';

const ACTIONS = [
  { name: 'file', icon: 'folder-open', href: '/open-track' },
  { name: 'draw', icon: 'gesture', href: '/draw-walk' },
  { name: 'loop', icon: 'loop', href: '/find-loop' },
  { name: 'record', icon: 'radio-button-checked', href: '/record' },
] as const satisfies { name: string; icon: IconName; href: Href }[];

export function NewWalkButton(): ReactElement {
  const { t } = useTranslation('walks');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openScreen(href: Href): void {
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
              onPress={() => openScreen(href)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
