import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useSourceCredits } from '@/i18n/useSourceCredits';

export function SourcesSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const credits = useSourceCredits(place.credits);
  const sources = [
    ...(place.wikipediaUrl
      ? [{ attribution: t('sources.wikipedia'), url: place.wikipediaUrl }]
      : []),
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
    </Section>
  );
}
