import { router } from 'expo-router';

import { wrapBrowserFile } from '../files/wrapBrowserFile';
import { OPEN_TRACK_PATH, usePendingTrackFile } from './pendingTrackFile';

function allowFileDrop(event: DragEvent): void {
  if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
}

function openDroppedFile(event: DragEvent): void {
  const file = event.dataTransfer?.files[0];
  if (!file) return;
  event.preventDefault();
  // An open dialog may hold typed text, and would cover the new screen.
  if (document.querySelector('[aria-modal="true"]')) return;
  usePendingTrackFile.setState({ source: () => wrapBrowserFile(file) });
  router.navigate(OPEN_TRACK_PATH);
}

/** Opens a file that is dropped anywhere on the page. */
export function subscribeToFileDrop(): () => void {
  window.addEventListener('dragover', allowFileDrop);
  window.addEventListener('drop', openDroppedFile);
  return () => {
    window.removeEventListener('dragover', allowFileDrop);
    window.removeEventListener('drop', openDroppedFile);
  };
}
