import type { Place } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { OpeningRow } from './OpeningRow';
import { useMarketDayRow } from './useMarketDayRow';
import { useAmenityFacts, useVisitFacts, type VisitFact } from './visitFacts';

/** Points. Two facts share a line on a phone, unless the text is enlarged. */
const FACT_MIN_WIDTH = 140;

function FactGrid({ facts }: { facts: readonly VisitFact[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {facts.map(({ icon, label, detail, isWarning }) => (
        <View key={label} accessible style={styles.fact}>
          <Icon name={icon} size={20} color={isWarning ? 'danger' : 'primary'} />
          <View style={styles.texts}>
            <Text variant="label">{label}</Text>
            {detail !== undefined && (
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

export function GoodToKnowSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation('practicalInfo');
  const marketDayRow = useMarketDayRow(place);
  const facts = [...useVisitFacts(place), ...useAmenityFacts(place)];
  const { openingHours, websiteUrl } = place.practicalInfo;
  // A market's days are already in its row, so its hours must add a time or a remark.
  const hasHours =
    openingHours && place.access !== 'closed' && (!marketDayRow || /\d:\d|"/.test(openingHours));
  if (!marketDayRow && !hasHours && facts.length === 0 && !websiteUrl) return null;

  return (
    <Section title={t('title')}>
      <ListGroup>
        {marketDayRow && <ListRow icon="event" {...marketDayRow} />}
        {hasHours && <OpeningRow place={place} openingHours={openingHours} />}
        {facts.length > 0 && <FactGrid facts={facts} />}
        {websiteUrl && (
          <ExternalLink
            url={websiteUrl}
            label={t('website', { host: new URL(websiteUrl).hostname.replace(/^www\./, '') })}
          />
        )}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, paddingVertical: spacing.md },
  fact: { flexDirection: 'row', gap: spacing.sm, flexGrow: 1, flexBasis: FACT_MIN_WIDTH },
  texts: { flex: 1 },
});
