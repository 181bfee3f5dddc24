import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useParisDate } from '@/features/weather/useParisDate';
import { useNowMs } from '@/services/useNowMs';

import { TideSheet } from './TideSheet';
import { useTidesQuery } from './useTidesQuery';
import { useTideText } from './useTideText';

/** Gives the next two tides, and opens the curve. `place` must have tides. */
export function TideRow({ place }: { place: SavedPlace }): ReactElement {
  const { t } = useTranslation('tides');
  const { describeExtremes } = useTideText();
  const today = useParisDate();
  const nowMs = useNowMs();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { extremes = [] } = useTidesQuery(place.id, today).data ?? {};
  const nextExtremes = extremes.filter(({ time }) => Date.parse(time) >= nowMs).slice(0, 2);
  const coefficient = nextExtremes.find(({ kind }) => kind === 'high')?.coefficient;
  return (
    <>
      <ListGroup>
        <ListRow
          icon="waves"
          label={t('title')}
          value={coefficient === undefined ? undefined : t('coefficient', { value: coefficient })}
          description={describeExtremes(nextExtremes, today) || undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <TideSheet place={place} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
