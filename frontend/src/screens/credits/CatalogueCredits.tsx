import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { LicenseLinks } from '@/components/ui/LicenseLinks';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSourceCredits } from '@/i18n/useSourceCredits';
import { useApiQuery } from '@/services/api/useApiQuery';
import { spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

export function CatalogueCredits(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { data: catalogue, error, refetch } = useApiQuery(PLACE_ENDPOINTS.getCatalogue);
  const credits = useSourceCredits(
    catalogue?.attributions.map((attribution) => ({ attribution })) ?? [],
  );

  if (!catalogue && error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!catalogue) {
    return (
      <Card accessible role="progressbar" aria-label={t('common:loading')} style={styles.summary}>
        <Skeleton width="50%" height={typography.title.lineHeight} />
        <Skeleton height={typography.body.fontSize} />
        <Skeleton width="80%" height={typography.body.fontSize} />
      </Card>
    );
  }
  return (
    <>
      <Card style={styles.summary}>
        <Text variant="title">{t('credits.placeCount', { count: catalogue.placeCount })}</Text>
        <Text color="textSecondary">{t('credits.introduction')}</Text>
      </Card>
      {catalogue.isDemo && <Banner tone="warning" message={t('credits.demo')} />}
      {credits.length > 0 && (
        <ListGroup title={t('credits.sources')}>
          {credits.map(({ publisher, details }) => (
            <ListRow
              key={publisher}
              label={publisher}
              description={details.join(', ') || undefined}
            />
          ))}
        </ListGroup>
      )}
      <LicenseLinks names={credits.flatMap(({ details }) => details)} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm } });
