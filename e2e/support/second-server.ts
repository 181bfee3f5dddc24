import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { TestBackend } from '../../test/test-backend';

/** Starts another server process on the database and storage of `backend`. */
export async function startSecondServer(backend: TestBackend) {
  const child = fork(new URL('second-server.main.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      DATABASE_URL: backend.databaseUrl,
      STORAGE_DIR: backend.storageDirectory,
      AUTH_SECRET: backend.authSecret,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'test@example.org',
      LOG_LEVEL: 'silent',
    },
  });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') throw new Error(`The second server exited with status ${url}`);
  const stop = async () => {
    if (child.connected) child.disconnect();
    await exit;
  };
  return { url, stop };
}
