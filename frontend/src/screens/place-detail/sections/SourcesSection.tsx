import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { LicenseLinks } from '@/components/ui/LicenseLinks';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/i18n/useLocale';
import { useSourceCredits } from '@/i18n/useSourceCredits';

import { selectDescription } from './descriptionText';

export function SourcesSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const credits = useSourceCredits(place.credits);
  // An English description is an extract of the English article.
  const descriptionLocale = selectDescription(place, useLocale())?.locale;
  const articleUrl = (descriptionLocale === 'en' && place.wikipediaEnUrl) || place.wikipediaUrl;
  const sources = [
    ...(articleUrl ? [{ attribution: t('sources.wikipedia'), url: articleUrl }] : []),
    ...(place.source === 'community' ? [{ attribution: t('sources.community'), url: null }] : []),
    ...credits.map(({ publisher, details, url }) => ({
      attribution: [publisher, ...details].join(', '),
      url,
    })),
  ];
  if (sources.length === 0) return null;

  return (
    <Section title={t('sources.title')}>
      <ListGroup>
        {sources.map(({ attribution, url }, index) => (
          <ExternalLink key={index} label={attribution} url={url} />
        ))}
      </ListGroup>
      <LicenseLinks names={credits.flatMap(({ details }) => details)} />
    </Section>
  );
}
