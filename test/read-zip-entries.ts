import { buffer } from 'node:stream/consumers';

import yauzl from 'yauzl';

export async function readZipEntries(content: Buffer) {
  const archive = await yauzl.fromBufferPromise(content);
  const entries = {};
  for await (const entry of archive.eachEntry()) {
    entries[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return entries;
}
