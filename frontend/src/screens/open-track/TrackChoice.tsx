import type { FileTrack } from '@vadrouille/domain/track-files/track-document';
import { getLengthM, measureTrack } from '@vadrouille/domain/trails/track';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';

import type { OpenedFile } from './importTrack';

interface TrackChoiceProps {
  file: OpenedFile;
  onSelect: (tracks: FileTrack[]) => void;
}

export function TrackChoice({ file, onSelect }: TrackChoiceProps): ReactElement {
  const { t } = useTranslation('openTrack');
  const { formatTrackDistance } = useFormatters();
  const { tracks, waypoints } = file;
  const distancesKm = useMemo(
    () => tracks.map(({ segments }) => getLengthM(measureTrack(segments)) / 1000),
    [tracks],
  );
  return (
    <>
      <Text>{t('choice.question', { count: tracks.length })}</Text>
      {waypoints.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('choice.waypoints', { count: waypoints.length })}
        </Text>
      )}
      <ListGroup>
        {tracks.map((track, index) => (
          <ListRow
            key={index}
            icon="route"
            label={track.name ?? t('choice.unnamed', { number: index + 1 })}
            value={formatTrackDistance(distancesKm[index] ?? 0)}
            onPress={() => onSelect([track])}
          />
        ))}
      </ListGroup>
      <Button variant="secondary" label={t('choice.all')} onPress={() => onSelect(tracks)} />
    </>
  );
}
