import { Platform } from 'react-native';
import { create } from 'zustand';

export interface DownloadProgress {
  phase: 'queued' | 'preparing' | 'downloading' | 'unpacking' | 'paused';
  /** Of the current phase, or of the interrupted one while paused. */
  percentage: number;
}

type ProgressByDirectory = Partial<Record<string, DownloadProgress>>;

const INITIAL_PROGRESS: DownloadProgress = { phase: 'queued', percentage: 0 };

/** Kept in memory, since it changes many times a second. */
const useProgressStore = create<ProgressByDirectory>(() => ({}));

/** One browser tab runs a download, and the others show its progress. */
const tabChannel = Platform.OS === 'web' ? new BroadcastChannel('vadrouille.downloads') : undefined;
tabChannel?.addEventListener('message', ({ data }: MessageEvent<ProgressByDirectory>) =>
  useProgressStore.setState(data),
);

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
  const change = { [directory]: { phase, percentage } };
  useProgressStore.setState(change);
  tabChannel?.postMessage(change);
}
