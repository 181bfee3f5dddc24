import type { Danger } from '@vadrouille/domain/dangers/danger';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { DangerMarkers } from './DangerMarkers';
import { DangerSheet } from './DangerSheet';

/** Returns markers to render inside a `MapView`, and their sheet to render outside it. */
export function useDangerLayer(
  dangers: readonly Danger[],
  sheetProps: Pick<ComponentProps<typeof DangerSheet>, 'trail' | 'hasPlaceLink'>,
): { markers: ReactNode; sheet: ReactNode } {
  const [selectedId, setSelectedId] = useState<string>();
  const danger = dangers.find(({ id }) => id === selectedId);
  return {
    markers: <DangerMarkers dangers={dangers} onPress={setSelectedId} />,
    sheet: danger && (
      <DangerSheet {...sheetProps} danger={danger} onClose={() => setSelectedId(undefined)} />
    ),
  };
}
