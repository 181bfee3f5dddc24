import { isAlongRoute, isReportablePosition } from '@vadrouille/domain/dangers/danger-location';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { isAccurateFix } from '@vadrouille/domain/navigation/position-fix';
import type { Route } from '@vadrouille/domain/routing/route';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { useMemo, useState } from 'react';

import { useEmergencyFix } from '@/features/emergency/useEmergencyFix';

/** A fix taken longer than this before the form opened is not where the user stands. */
const MAX_FIX_AGE_MS = 120_000;

export interface DangerPosition {
  /** The pin on the map. It can be published only when `status` is `ready`. */
  pin: Coordinates | null;
  status: 'locating' | 'unknown' | 'far' | 'ready';
  pickPosition: (position: Coordinates) => void;
}

/** Keeps the first usable fix, since the user may walk on while they write. */
export function useDangerPosition(
  { place, trail, route }: { place: Coordinates; trail?: Trail; route?: Route },
  { isEnabled, openedAtMs }: { isEnabled: boolean; openedAtMs: number },
): DangerPosition {
  const { fix, status } = useEmergencyFix({ isEnabled });
  const [devicePosition, setDevicePosition] = useState<Coordinates | null>(null);
  const [pickedPosition, pickPosition] = useState<Coordinates | null>(null);
  if (
    !devicePosition &&
    fix &&
    isAccurateFix(fix) &&
    openedAtMs - fix.timestampMs <= MAX_FIX_AGE_MS
  ) {
    setDevicePosition({ lon: fix.lon, lat: fix.lat });
  }
  const position = pickedPosition ?? devicePosition;
  const { lon, lat } = place;
  const isReportable = useMemo(() => {
    if (!position) return false;
    if (isReportablePosition(position, { lon, lat }, trail)) return true;
    // A user who has left the route, as a flood may force them to, reports where they are.
    const isNearUser = devicePosition !== null && isReportablePosition(position, devicePosition);
    return route !== undefined && (isNearUser || isAlongRoute(position, route));
  }, [position, devicePosition, lon, lat, trail, route]);
  if (isReportable) return { pin: position, status: 'ready', pickPosition };
  if (position) return { pin: pickedPosition, status: 'far', pickPosition };
  return { pin: null, status: status === 'locating' ? 'locating' : 'unknown', pickPosition };
}
