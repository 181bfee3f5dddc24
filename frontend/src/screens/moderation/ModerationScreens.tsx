import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountScreen } from '@/features/auth/AccountScreen';

import { ModerationSections } from './ModerationSections';
import { OwnDecisionList } from './OwnDecisionList';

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
