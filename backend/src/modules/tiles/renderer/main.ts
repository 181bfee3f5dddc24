import { createDatabase } from '../../../infrastructure/database/database';
import type { RenderRequest } from '../metatile';
import type { RendererEnvironment, RenderReply } from '../render-process';
import { loadBaseMap } from './base-map';
import { createRenderer } from './create-renderer';

// A signal to the process group must not interrupt the requests that the server is finishing.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

const { DATABASE_URL, TILE_CACHE_DIR } = process.env as RendererEnvironment;
const renderTiles = createRenderer(createDatabase(DATABASE_URL), await loadBaseMap(TILE_CACHE_DIR));

/** Mapnik appends the SQL to its errors, and the box would reveal in the log what a user looks at. */
function removeSql(error: Error): Error {
  return error.message.includes('\n') ? new Error(error.message.split('\n')[0]) : error;
}

function sendReply(reply: RenderReply): void {
  process.send?.(reply);
}

process.on('message', (request: RenderRequest) => {
  renderTiles(request).then(
    (tiles) => sendReply({ tiles }),
    (error: Error) => sendReply({ error: removeSql(error) }),
  );
});
process.on('disconnect', () => process.exit());
// The server can exit while this module loads.
if (!process.connected) process.exit();
