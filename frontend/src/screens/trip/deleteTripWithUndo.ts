import type { Trip } from '@vadrouille/domain/trips/trip';

import { deleteSnapshot } from '@/features/trips/tripSnapshot';
import { deleteTrip } from '@/features/trips/tripsStore';
import { showRemovalToast } from '@/services/toasts';

export function deleteTripWithUndo(
  trip: Trip,
  message: string,
  onError: (error: Error) => void,
): void {
  const restoreTrip = deleteTrip(trip);
  const snapshotDeletion = deleteSnapshot(trip.id).catch(onError);
  showRemovalToast(message, () => {
    restoreTrip();
    snapshotDeletion.then((restoreSnapshot) => restoreSnapshot?.()).catch(onError);
  });
}
