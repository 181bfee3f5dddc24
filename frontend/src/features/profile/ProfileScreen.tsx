import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLocale } from '@/i18n/useLocale';

import { PreferenceRow } from './PreferenceRow';
import { usePreferenceOptions } from './usePreferenceOptions';
import { VisitorCard } from './VisitorCard';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const locale = useLocale();
  const options = usePreferenceOptions();
  return (
    <Screen scrollable title={t('title')} header={<ScreenHeader title={t('title')} />}>
      <VisitorCard />
      <ListGroup title={t('preferences')}>
        <PreferenceRow
          name="language"
          icon="language"
          label={t('language.title')}
          valueLabel={t(`language.${locale}`)}
          options={options.language}
        />
        <PreferenceRow
          name="units"
          icon="straighten"
          label={t('units.title')}
          options={options.units}
        />
        <PreferenceRow
          name="appearance"
          icon="dark-mode"
          label={t('appearance.title')}
          options={options.appearance}
        />
      </ListGroup>
      <ListGroup title={t('about')}>
        <ListRow
          icon="copyright"
          label={t('credits.title')}
          onPress={() => router.push('/credits')}
        />
        <ListRow icon="info" label={t('version')} value={Constants.expoConfig?.version} />
      </ListGroup>
    </Screen>
  );
}
