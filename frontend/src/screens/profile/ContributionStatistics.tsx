import type { ContributionCounts } from '@vadrouille/domain/accounts/user';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileStatistic } from '@/features/explorers/ProfileStatistic';

const STATISTICS = [
  { name: 'submissionCount', href: '/my-submissions' },
  { name: 'reviewCount', href: '/my-reviews' },
  { name: 'photoCount', href: '/my-photos' },
] as const;

export function ContributionStatistics({ counts }: { counts: ContributionCounts }): ReactElement[] {
  const { t } = useTranslation('profile');
  return STATISTICS.map(({ name, href }) => (
    <ProfileStatistic
      key={name}
      count={counts[name]}
      label={t(`account.${name}`, { count: counts[name] })}
      onPress={() => router.push(href)}
    />
  ));
}
