import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountScreen } from '@/features/auth/AccountScreen';
import { moderation } from '@/i18n/areas/moderation';
import { addLazyMessages } from '@/i18n/i18n';

import { ModerationSections } from './ModerationSections';
import { OwnDecisionList } from './OwnDecisionList';

addLazyMessages('moderation', moderation);

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation('decisions');
  return (
    <AccountScreen access="moderator" title={t('title')}>
      <ModerationSections />
    </AccountScreen>
  );
}

export function OwnDecisionsScreen(): ReactElement {
  const { t } = useTranslation('decisions');
  return (
    <AccountScreen title={t('ownTitle')}>
      <OwnDecisionList />
    </AccountScreen>
  );
}
