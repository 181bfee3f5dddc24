import { pickFile } from '@/services/files/pickFile';
import { showToast } from '@/services/toasts';
import { usePendingTrackFile } from '@/services/track-files/pendingTrackFile';

/** Opens the system's picker. Resolves with true when the chosen file is pending. */
export async function pickTrackFile(): Promise<boolean> {
  const file = await pickFile().catch(() => {
    showToast({ tone: 'error', message: (t) => t('errors.unreadable', { ns: 'openTrack' }) });
    return null;
  });
  if (file) usePendingTrackFile.setState({ source: () => file });
  return file !== null;
}
