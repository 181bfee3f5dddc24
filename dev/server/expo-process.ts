import { type ChildProcess, fork } from 'node:child_process';
import { createRequire } from 'node:module';

const DEV_PROJECT_DIRECTORY = new URL('..', import.meta.url);

/** Starts Expo on the dev entry of the app. It shares this terminal, for its QR code and keys. */
export function startExpo({
  appPort,
  apiPort,
}: {
  appPort: number;
  apiPort: number;
}): ChildProcess {
  const hasDisplay =
    process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return fork(cliPath, ['start', '--port', String(appPort)], {
    cwd: DEV_PROJECT_DIRECTORY,
    execArgv: [],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: hasDisplay ? '0' : '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  });
}
