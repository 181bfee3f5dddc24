import { create } from 'zustand';

export interface DownloadProgress {
  phase: 'queued' | 'preparing' | 'downloading' | 'unpacking' | 'paused';
  /** Of the current phase, or of the interrupted one while paused. */
  percentage: number;
}

const INITIAL_PROGRESS: DownloadProgress = { phase: 'queued', percentage: 0 };

/** Keyed by directory. Kept in memory, since it changes many times a second. */
const useProgressStore = create<Partial<Record<string, DownloadProgress>>>(() => ({}));

export function useDownloadProgress(directory: string): DownloadProgress {
  return useProgressStore((state) => state[directory] ?? INITIAL_PROGRESS);
}

/** `fraction` is from 0 to 1, and keeps its value when omitted. */
export function setDownloadProgress(
  directory: string,
  phase: DownloadProgress['phase'],
  fraction?: number,
): void {
  const current = useProgressStore.getState()[directory] ?? INITIAL_PROGRESS;
  const percentage = fraction === undefined ? current.percentage : Math.floor(100 * fraction);
  if (phase === current.phase && percentage === current.percentage) return;
  useProgressStore.setState({ [directory]: { phase, percentage } });
}
