import { getAreaPath } from '@vadrouille/domain/areas/area-reference';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { AreaChips } from '@/features/areas/AreaChips';
import { formatCommune } from '@/features/places/placeLocality';
import { ClimatePanel } from '@/features/weather/climate/ClimatePanel';
import { WeatherPanel } from '@/features/weather/WeatherPanel';
import { useLocale } from '@/i18n/useLocale';
import { HeroLayout } from '@/screens/place-detail/HeroLayout';
import { ShareButton } from '@/screens/place-detail/ShareButton';

import { AreaHero } from './AreaHero';
import { EssentialsSection } from './EssentialsSection';
import { GuideFallback } from './GuideFallback';
import { SaveAreaBar } from './SaveAreaBar';
import { useAreaGuide } from './useAreaGuide';

function WeatherSection({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation('area');
  const isCommuneNamed = !place.commune || place.name.includes(place.commune);
  const name = isCommuneNamed ? place.name : `${place.name} (${formatCommune(place)})`;
  return (
    <Section title={t('weatherTitle')}>
      <Text color="textSecondary">{t('weatherPlace', { name })}</Text>
      <WeatherPanel place={place} />
      <ClimatePanel placeId={place.id} initialMonth={null} />
    </Section>
  );
}

export function AreaScreen(): ReactElement {
  const { t } = useTranslation('area');
  const locale = useLocale();
  const query = useAreaGuide();
  const guide = query.data;
  if (!guide) return <GuideFallback query={query} />;

  const { area, bbox, weatherPlace, relatedAreas, isSaved } = guide;
  const name = area.name[locale];
  return (
    <HeroLayout
      title={name}
      hero={<AreaHero guide={guide} />}
      renderActions={(variant) => (
        <ShareButton title={name} path={getAreaPath(area)} variant={variant} />
      )}
      footer={bbox && !isSaved && <SaveAreaBar guide={guide} name={name} bbox={bbox} />}
    >
      {isSaved && <Banner icon="offline-pin" message={t('savedNotice')} />}
      {guide.highlightIds.length > 0 ? (
        <EssentialsSection guide={guide} />
      ) : (
        <EmptyState
          icon="add-location-alt"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), onPress: () => router.push('/submit-place') }}
        />
      )}
      {weatherPlace && <WeatherSection place={weatherPlace} />}
      {relatedAreas.length > 0 && (
        <Section title={t('relatedTitle')}>
          <AreaChips label={t('relatedTitle')} areas={relatedAreas} />
        </Section>
      )}
    </HeroLayout>
  );
}
