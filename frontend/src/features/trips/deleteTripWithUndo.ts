import type { Trip } from '@vadrouille/domain/trips/trip';

import { showRemovalToast } from '@/services/toasts';

import { deleteSnapshot } from './tripSnapshot';
import { deleteTrip } from './tripsStore';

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
