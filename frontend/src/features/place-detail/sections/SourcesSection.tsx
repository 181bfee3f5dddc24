import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { spacing } from '@/theme/metrics';

import { Section } from './Section';

export function SourcesSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('placeDetail');
  const sources = [
    ...(place.wikipediaUrl
      ? [{ attribution: t('sources.wikipedia'), url: place.wikipediaUrl }]
      : []),
    ...(place.source === 'community' ? [{ attribution: t('sources.community'), url: null }] : []),
    ...place.credits,
  ];
  if (sources.length === 0) return null;

  return (
    <Section title={t('sources.title')}>
      <Card style={styles.card}>
        {sources.map(({ attribution, url }, index) => (
          <ExternalLink key={index} label={attribution} url={url} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
