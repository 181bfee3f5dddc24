import { AppRegistry, AppState, Platform, Vibration } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';

function createPhoneState() {
  return {
    utterances: [],
    vibrationCount: 0,
    speechStopCount: 0,
    headlessTaskCount: 0,
    isBatterySaverOn: false,
    wasActivityDestroyed: false,
  };
}

/** The speech and vibration output, and the Android conditions that can prevent it. */
export const phone = createPhoneState();

const taskProviders = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provider) => void taskProviders.set(name, provider));

// Android's VibrationSettings ignores a vibration without a usage in Battery Saver.
jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {
  if (!(IS_ANDROID && phone.isBatterySaverOn)) phone.vibrationCount += 1;
});

export function resetPhone() {
  Object.assign(phone, createPhoneState());
}

async function stopSpeech() {
  phone.speechStopCount += 1;
}

export const expoSpeech = {
  // SpeechModule.kt shuts its only engine down with the activity, and then fails silently.
  speak(text, options) {
    if (!(IS_ANDROID && phone.wasActivityDestroyed)) phone.utterances.push({ text, ...options });
  },
  stop: stopSpeech,
};

export const guidanceModule = {
  speakText: async (text, language) => void phone.utterances.push({ text, language }),
  stopSpeech,
  playAlarmVibration: async () => void (phone.vibrationCount += 1),
  async startHeadlessTask(name) {
    if (AppState.currentState === 'background') throw new Error('Not allowed to start service');
    phone.headlessTaskCount += 1;
    const runTask = taskProviders.get(name)();
    void runTask({}).then(() => (phone.headlessTaskCount -= 1));
  },
};

/**
 * As in JavaTimerManager.kt, no fake timer that is set from now on fires in Android's background
 * without a headless task. Call it after `jest.useFakeTimers`.
 */
export function pauseBackgroundTimers() {
  const isPaused = () =>
    IS_ANDROID && AppState.currentState === 'background' && phone.headlessTaskCount <= 0;
  for (const name of ['setTimeout', 'setInterval']) {
    const setTimer = globalThis[name];
    const setPausableTimer = (callback, ...parameters) =>
      setTimer((...values) => isPaused() || callback(...values), ...parameters);
    globalThis[name] = Object.assign(setPausableTimer, setTimer);
  }
}
