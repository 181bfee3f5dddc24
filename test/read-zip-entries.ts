import { on } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import yauzl from 'yauzl';

export async function readZipEntries(content: Buffer) {
  const archive = await promisify(yauzl.fromBuffer)(content, { lazyEntries: true });
  const events = on(archive, 'entry', { close: ['end'] });
  const entries = {};
  archive.readEntry();
  for await (const [entry] of events) {
    entries[entry.fileName] = await buffer(
      await promisify(archive.openReadStream).call(archive, entry),
    );
    archive.readEntry();
  }
  return entries;
}
