import { Actor } from '@valhallajs/valhallajs';

import type { EngineCall, EngineReply } from './engine-process';
import { createValhallaConfig } from './valhalla-config';

const actor = new Actor(createValhallaConfig(process.env.GRAPH_DIR as string));

async function answerCall({ id, action, request }: EngineCall): Promise<EngineReply> {
  try {
    return { id, result: await actor[action](request) };
  } catch (error) {
    const { message, code } = error as Error & { code?: number };
    return { id, error: { message, code } };
  }
}

process.on('message', (call: EngineCall) => {
  void answerCall(call).then((reply) => process.send?.(reply));
});
// A signal to the process group must not end the calls that the server is still waiting for.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
