import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/useLocale';

import { formatOpeningHours } from './formatOpeningHours';

export function PracticalInfoSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('practicalInfo');
  const locale = useLocale();
  if (!Object.values(place.practicalInfo).some(Boolean)) return null;

  const { openingHours, fee, wheelchairAccess, dogAccess, websiteUrl } = place.practicalInfo;
  return (
    <Section title={t('title')}>
      <ListGroup>
        {openingHours && (
          <ListRow
            icon="schedule"
            label={t('hours.title')}
            description={formatOpeningHours(openingHours, locale, t)}
          />
        )}
        {fee && <ListRow icon="euro" label={t(`fee.${fee}`)} />}
        {wheelchairAccess && (
          <ListRow
            icon={wheelchairAccess === 'no' ? 'not-accessible' : 'accessible'}
            label={t(`wheelchairAccess.${wheelchairAccess}`)}
          />
        )}
        {dogAccess && <ListRow icon="pets" label={t(`dogAccess.${dogAccess}`)} />}
        {websiteUrl && (
          <ExternalLink
            url={websiteUrl}
            label={t('website', { host: new URL(websiteUrl).hostname.replace(/^www\./, '') })}
          />
        )}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('notice')}
      </Text>
    </Section>
  );
}
