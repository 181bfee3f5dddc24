import {
  type Bulletin,
  BULLETIN_KINDS,
  BULLETIN_LEVELS,
} from '@vadrouille/domain/bulletins/bulletin';
import { type DayBulletins, getTopRating } from '@vadrouille/domain/bulletins/day-bulletins';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExternalLink } from '@/components/ui/ExternalLink';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { useBulletinText } from './useBulletinText';

interface EntryProps {
  icon: IconName;
  color: ColorToken;
  url: string;
  notes: (string | false)[];
  children: ReactNode;
}

function Entry({ icon, color, url, notes, children }: EntryProps): ReactElement {
  const { t } = useTranslation('bulletins');
  return (
    <View style={styles.entry}>
      <Icon name={icon} color={color} size={20} />
      <View style={styles.texts}>
        {children}
        <Text variant="caption" color="textSecondary">
          {notes.filter(Boolean).join('\n')}
        </Text>
        <ExternalLink url={url} label={t('link')} />
      </View>
    </View>
  );
}

function BulletinEntry({ bulletin }: { bulletin: Bulletin }): ReactElement {
  const { t } = useTranslation('bulletins');
  const { describeRating, describeValidity } = useBulletinText();
  const { level } = getTopRating(bulletin);
  const isGreen = level === BULLETIN_LEVELS.green;
  // The green of a vigilance only fills the hours between its warnings.
  const ratings = bulletin.ratings.filter(
    (rating) => isGreen || bulletin.kind !== 'vigilance' || rating.level > BULLETIN_LEVELS.green,
  );
  return (
    <Entry
      icon={isGreen ? 'info-outline' : 'warning'}
      color={isGreen ? 'success' : level === BULLETIN_LEVELS.yellow ? 'warning' : 'danger'}
      url={bulletin.url}
      notes={[
        describeValidity(bulletin),
        bulletin.kind === 'fire' && t('fireNote'),
        bulletin.isDemo && t('demoNote'),
      ]}
    >
      {ratings.map((rating, index) => (
        <Text key={index} variant="label">
          {describeRating(bulletin, rating)}
        </Text>
      ))}
    </Entry>
  );
}

/** `savedAt` dates the bulletins of an offline region. */
export function BulletinList({
  bulletins,
  unavailable,
  savedAt,
}: DayBulletins & { savedAt?: string }): ReactElement {
  const { t } = useTranslation('bulletins');
  const formatDate = useDateFormatter();
  return (
    <View style={styles.list}>
      <Heading level={3} variant="label" color="textSecondary">
        {t('title')}
      </Heading>
      {bulletins.map((bulletin, index) => (
        <BulletinEntry key={index} bulletin={bulletin} />
      ))}
      {BULLETIN_KINDS.map((kind) => {
        const zones = unavailable.filter((zone) => zone.kind === kind);
        const zoneNames = zones.flatMap(({ zoneName }) => zoneName ?? []).join(', ');
        return (
          zones[0] && (
            <Entry
              key={kind}
              icon="help-outline"
              color="textSecondary"
              url={zones[0].url}
              notes={[[zoneNames, t('missingNote')].filter(Boolean).join(' · ')]}
            >
              <Text variant="label">{t(`missing.${kind}`)}</Text>
            </Entry>
          )
        );
      })}
      {savedAt !== undefined && (
        <Text variant="caption" color="textSecondary">
          {t('saved', { time: formatDate(savedAt, 'deviceDateTime') })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  entry: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start' },
});
