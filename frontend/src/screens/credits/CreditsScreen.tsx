import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

import { CatalogueCredits } from './CatalogueCredits';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'conditions', 'bulletins', 'tides']);
  return (
    <Screen
      scrollable
      title={t('credits.title')}
      edges={['top', 'bottom']}
      header={<ScreenHeader hasBackButton parentHref="/profile" title={t('credits.title')} />}
    >
      <CatalogueCredits />
      <ListGroup title={t('conditions:credits')}>
        <ListRow icon="waves" label="TICON-4" description={t('tides:credit')} />
        <ListRow icon="warning" label="Météo-France" description={t('bulletins:credit')} />
      </ListGroup>
      <ListGroup title={t('credits.design')}>
        <ListRow
          icon="text-fields"
          label="Cormorant Garamond"
          description={t('credits.fontCredit')}
        />
        <ListRow icon="interests" label="Material Icons" description={t('credits.iconCredit')} />
      </ListGroup>
    </Screen>
  );
}
