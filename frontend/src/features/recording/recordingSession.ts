import { isAccurateFix, type PositionFix } from '@vadrouille/domain/navigation/position-fix';
import type { LogEntry } from '@vadrouille/domain/recording/recording-log';
import {
  createTrackRecorder,
  type RecordedTrack,
} from '@vadrouille/domain/recording/track-recorder';
import { AppState, Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { getLocale } from '@/i18n/getLocale';
import { i18n } from '@/i18n/i18n';
import { createSerialQueue } from '@/services/createSerialQueue';
import { createUuid } from '@/services/createUuid';
import { getSharedWatch } from '@/services/location/sharedWatch';
import type { AppServices } from '@/services/ServicesContext';
import { hydratePersistedStores } from '@/services/storage/createPersistedStore';

import { createLogWriter, type LogWriter } from './logWriter';
import { type RecordingSource, recordingStore, updateRecording } from './recordingStore';

/** `unavailable` means that the position watch did not start, usually because location is off. */
export type StartResult = 'started' | 'denied' | 'unavailable';

interface SessionState {
  track: RecordedTrack;
}

/** Owns the recording, independently of any screen. */
export interface RecordingSession {
  runId: string;
  store: Omit<StoreApi<SessionState>, 'setState'>;
  /** Resolves once a recording that goes on in the background has attached to the watch. */
  restoration: Promise<void>;
  /** Starts a recording, or continues the unsaved one. Requests the permission if needed. */
  startRecording(source?: RecordingSource): Promise<StartResult>;
  pauseRecording(): void;
  /** Reads the log of a recording that another run of the app has written to. */
  loadTrack(): Promise<RecordedTrack>;
  /** Forgets the recording and deletes its log. */
  clearRecording(): Promise<void>;
}

function createRecordingSession(services: AppServices): RecordingSession {
  const { locationProvider, crashReporter } = services;
  const watch = getSharedWatch(services);
  const runId = createUuid();
  const enqueueOperation = createSerialQueue();
  let recorder = createTrackRecorder();
  const store = createStore<SessionState>(() => ({ track: recorder.getTrack() }));
  let log: { recordingId: string; writer: LogWriter } | undefined;

  function reportError(error: Error): void {
    crashReporter.reportError(error);
  }

  function isRecording(): boolean {
    const { recording } = recordingStore.getState();
    return recording?.runId === runId && !recording.isPaused;
  }

  function addEntry(entry: LogEntry): void {
    log?.writer.appendEntry(entry);
    recorder.addEntry(entry);
    const track = recorder.getTrack();
    if (track !== store.getState().track) store.setState({ track });
  }

  function handleFix(fix: PositionFix): void {
    // Another browser tab has taken the recording over, or has saved it.
    if (!isRecording()) watch.detachClient('recording').catch(reportError);
    else if (isAccurateFix(fix)) addEntry({ ...fix, accuracyM: fix.accuracyM ?? 0 });
  }

  function startWatch(): Promise<void> {
    const t = i18n.getFixedT(getLocale(), 'guidance');
    const notification = { title: t('recording.recording'), body: t('recording.notification') };
    return watch.attachClient('recording', { mode: 'walk', notification, onFix: handleFix });
  }

  function openLog(recordingId: string): LogWriter {
    if (log?.recordingId !== recordingId) {
      log = { recordingId, writer: createLogWriter(recordingId) };
    }
    return log.writer;
  }

  function replayEntries(entries: LogEntry[]): void {
    recorder = createTrackRecorder();
    for (const entry of entries) recorder.addEntry(entry);
    recorder.addEntry('break');
    store.setState({ track: recorder.getTrack() });
  }

  async function loadTrack(): Promise<RecordedTrack> {
    const { recording } = recordingStore.getState();
    if (recording && recording.runId !== runId) {
      const entries = await openLog(recording.id).readEntries();
      // The recording can have been continued during the read.
      if (recordingStore.getState().recording?.runId !== runId) replayEntries(entries);
    }
    return store.getState().track;
  }

  async function beginRecording(source?: RecordingSource): Promise<StartResult> {
    const previous = recordingStore.getState().recording;
    const wasRecording = isRecording();
    const id = previous?.id ?? createUuid();
    if (previous) await loadTrack();
    else replayEntries([]);
    openLog(id);
    if (!wasRecording) addEntry('break');
    const recording = { id, runId, isPaused: false, source: previous?.source ?? source };
    recordingStore.update((state) => ({ ...state, recording }));
    try {
      await startWatch();
      return 'started';
    } catch {
      if (previous) pauseRecording();
      else await clearRecording();
      return 'unavailable';
    }
  }

  async function startRecording(source?: RecordingSource): Promise<StartResult> {
    let result: StartResult = 'denied';
    await enqueueOperation(async () => {
      const permission = await locationProvider.requestPermission().catch(() => 'denied');
      if (permission === 'granted') result = await beginRecording(source);
    });
    return result;
  }

  function pauseRecording(): void {
    if (!isRecording()) return;
    addEntry('break');
    updateRecording({ isPaused: true });
    watch.detachClient('recording').catch(reportError);
  }

  async function clearRecording(): Promise<void> {
    const { recording } = recordingStore.getState();
    watch.detachClient('recording').catch(reportError);
    const isStored = await recordingStore.commit((state) => ({ ...state, recording: null }));
    replayEntries([]);
    if (recording && isStored) await openLog(recording.id).deleteLog().catch(reportError);
  }

  /** Android restores the service of a process that it killed, with nobody there to answer. */
  async function resumeInBackground(): Promise<void> {
    await hydratePersistedStores();
    const { recording } = recordingStore.getState();
    if (AppState.currentState !== 'background' || !recording || recording.isPaused) return;
    if (Platform.OS === 'android') await beginRecording();
  }

  const restoration = enqueueOperation(resumeInBackground).catch(reportError);

  AppState.addEventListener('change', (status) => {
    // Android restarts its foreground service only from the foreground. The screen shows a failure
    // as a lost signal.
    if (status === 'active' && isRecording()) startWatch().catch(() => undefined);
  });

  return { runId, store, restoration, startRecording, pauseRecording, loadTrack, clearRecording };
}

const sessionsByServices = new WeakMap<AppServices, RecordingSession>();

export function getRecordingSession(services: AppServices): RecordingSession {
  const session = sessionsByServices.get(services) ?? createRecordingSession(services);
  sessionsByServices.set(services, session);
  return session;
}
