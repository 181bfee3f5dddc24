import type { Checkpoint } from '@vadrouille/domain/navigation/checkpoint';
import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { getRecordingSession, type StartResult } from '@/features/recording/recordingSession';
import { getLocale } from '@/i18n/getLocale';
import { i18n } from '@/i18n/i18n';
import { createApiClient } from '@/services/api/apiClient';
import { createUuid } from '@/services/createUuid';
import { getSharedWatch } from '@/services/location/sharedWatch';
import type { AppServices } from '@/services/ServicesContext';
import { prepareSpeech, stopSpeech } from '@/services/speech/speech';
import { hydratePersistedStores } from '@/services/storage/createPersistedStore';

import type { NavigationSnapshot } from './guidance';
import { createNavigationController, type NavigationController } from './navigationController';
import {
  deleteSavedNavigation,
  loadSavedNavigation,
  type PlanRecord,
  saveIsMuted,
  savePlan,
} from './navigationStorage';
import { acquireTabLock } from './tabLock';
import { completeTrailRecording } from './trailRecording';

/** Delay (ms) before another attempt to start the position watch of a running navigation. */
const WATCH_RETRY_DELAY_MS = 5000;

interface SessionState {
  /** False until the navigation of the previous run, if any, has been resumed. */
  isRestored: boolean;
  /** True while the saved navigation is left to another browser tab. */
  isSuspended: boolean;
  /** Null when idle. It stays after arrival, until `stopNavigation`. */
  snapshot: NavigationSnapshot | null;
}

/** Owns the running navigation, independently of any screen. */
export interface NavigationSession {
  store: Omit<StoreApi<SessionState>, 'setState'>;
  /** Requests the location permission if needed, and replaces any running navigation. */
  startNavigation: (plan: NavigationPlan) => Promise<StartResult>;
  stopNavigation: () => void;
  /** Resumes a suspended navigation that the other browser tab was running. */
  reclaimNavigation: () => void;
  setMuted: (isMuted: boolean) => void;
}

function createNavigationSession(services: AppServices): NavigationSession {
  const { locationProvider, crashReporter } = services;
  const watch = getSharedWatch(services);
  const recordingSession = getRecordingSession(services);
  const store = createStore<SessionState>(() => ({
    isRestored: false,
    isSuspended: false,
    snapshot: null,
  }));
  let controller: NavigationController | null = null;
  let watchRetryTimer: ReturnType<typeof setTimeout> | undefined;

  function reportError(error: Error): void {
    crashReporter.reportError(error);
  }

  function releaseResources(): void {
    controller?.dispose();
    controller = null;
    clearTimeout(watchRetryTimer);
    watch.detachClient('navigation').catch(reportError);
  }

  function stopGuidance(): void {
    releaseResources();
    stopSpeech().catch(reportError);
    store.setState({ snapshot: null });
  }

  function suspendNavigation(): void {
    store.setState({ isSuspended: true });
    stopGuidance();
  }

  function handleSnapshot(snapshot: NavigationSnapshot): void {
    if (snapshot.hasArrived) {
      completeTrailRecording(recordingSession, snapshot.plan);
      releaseResources();
      deleteSavedNavigation().catch(reportError);
    }
    store.setState({ snapshot });
  }

  function startController(record: PlanRecord, checkpoint?: Checkpoint): void {
    controller?.dispose();
    controller = createNavigationController({
      record,
      checkpoint,
      api: createApiClient(services.apiUrl),
      onSnapshot: handleSnapshot,
      onError: reportError,
    });
    controller.publishSnapshot();
  }

  function startWatch(plan: NavigationPlan): Promise<void> {
    const t = i18n.getFixedT(getLocale(), 'guidance');
    return watch.attachClient('navigation', {
      mode: plan.kind === 'route' ? plan.route.mode : 'walk',
      notification: { title: plan.destination.name, body: t('notification') },
      onFix: (fix) => controller?.handleFix(fix),
    });
  }

  /** A failure keeps the route, and is shown as a lost signal until an attempt succeeds. */
  function resumeWatch(): void {
    const plan = store.getState().snapshot?.plan;
    if (!controller || !plan) return;
    startWatch(plan).catch(() => {
      controller?.handleGpsLoss();
      clearTimeout(watchRetryTimer);
      watchRetryTimer = setTimeout(resumeWatch, WATCH_RETRY_DELAY_MS);
    });
  }

  async function requestPermission(): Promise<boolean> {
    return (await locationProvider.requestPermission().catch(() => 'denied')) === 'granted';
  }

  async function restoreNavigation(): Promise<void> {
    await hydratePersistedStores();
    await recordingSession.restoration;
    const saved = await loadSavedNavigation();
    if (!saved) return watch.detachClient('navigation');
    if (!acquireTabLock(suspendNavigation)) return store.setState({ isSuspended: true });
    prepareSpeech().catch(reportError);
    startController(saved.record, saved.checkpoint);
    resumeWatch();
    // A one-time permission ends with the process. The watch is retried once it is granted again.
    if ((await locationProvider.getPermission()) !== 'granted') void requestPermission();
  }

  async function runRestoration(): Promise<void> {
    store.setState({ isRestored: false, isSuspended: false });
    await restoreNavigation().catch(reportError);
    store.setState({ isRestored: true });
  }

  let restoration = runRestoration();

  function reclaimNavigation(): void {
    if (store.getState().isSuspended) restoration = runRestoration();
  }

  AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    reclaimNavigation();
    // Android restarts its foreground service only from the foreground.
    resumeWatch();
  });

  function stopNavigation(): void {
    stopGuidance();
    deleteSavedNavigation().catch(reportError);
  }

  async function startNavigation(plan: NavigationPlan): Promise<StartResult> {
    prepareSpeech().catch(reportError);
    await restoration;
    if (!(await requestPermission())) return 'denied';
    const record = { id: createUuid(), plan, maneuverLocale: getLocale() };
    const isReplacement = controller !== null;
    store.setState({ isSuspended: false });
    acquireTabLock(suspendNavigation);
    startController(record);
    savePlan(record);
    try {
      // A change of mode with location turned off must not end the navigation.
      if (isReplacement) resumeWatch();
      else await startWatch(plan);
      return 'started';
    } catch {
      stopNavigation();
      return 'unavailable';
    }
  }

  function setMuted(isMuted: boolean): void {
    saveIsMuted(isMuted);
    if (isMuted) stopSpeech().catch(reportError);
  }

  return { store, startNavigation, stopNavigation, reclaimNavigation, setMuted };
}

const sessionsByServices = new WeakMap<AppServices, NavigationSession>();

/** Returns the app's session. The first call creates it, and resumes an interrupted navigation. */
export function getNavigationSession(services: AppServices): NavigationSession {
  const session = sessionsByServices.get(services) ?? createNavigationSession(services);
  sessionsByServices.set(services, session);
  return session;
}
