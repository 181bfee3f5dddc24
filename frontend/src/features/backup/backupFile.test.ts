import { BACKUP_MAX_BYTES } from '@vadrouille/domain/backup/backup-format';

import { createBackupStream } from './createBackupStream';
import { readBackup } from './readBackup';

const RECORDS = [
  { type: 'trips', version: 1, state: { trips: [{ name: 'Crête de l’Étang\n🥾' }] } },
  { type: 'track', id: 'a', version: 1, state: [[6, 45, -1]] },
];

async function writeText(records = RECORDS) {
  const loaders = records.map((record) => async () => record);
  const chunks = [];
  for await (const chunk of createBackupStream(loaders, new Date(0))) chunks.push(chunk);
  return Buffer.concat(chunks).toString();
}

/** Chunks of 7 bytes split both lines and characters. */
async function readRecords(content, sizeBytes) {
  const bytes = Buffer.from(content);
  const records = [];
  async function readChunks(handleChunk) {
    for (let offset = 0; offset < bytes.length; offset += 7) {
      await handleChunk(bytes.subarray(offset, offset + 7));
    }
  }
  await readBackup(
    { sizeBytes: sizeBytes ?? bytes.length, readChunks },
    async (record) => void records.push(record),
  );
  return records;
}

describe('the file', () => {
  it.each([
    ['as written', (text) => text],
    ['with a byte order mark and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`],
    ['without its last line feed', (text) => text.trimEnd()],
  ])('is read %s', async (_name, transformText) => {
    expect(await readRecords(transformText(await writeText()))).toEqual(RECORDS);
  });

  it('is rejected when cut at any byte after its header', async () => {
    const bytes = Buffer.from(await writeText());
    for (let length = bytes.indexOf('\n'); length < bytes.length - 1; length += 1) {
      await expect(readRecords(bytes.subarray(0, length))).rejects.toMatchObject({
        code: 'truncated',
      });
    }
  });

  it.each([
    ['foreign', () => ''],
    ['foreign', () => '{"type":"FeatureCollection"}\n'],
    ['foreign', () => Buffer.alloc(5000, 0xff)],
    ['newer', (text) => text.replace('"version":1', '"version":2')],
    ['damaged', (text) => text.replace(/.*"trips".*\n/, '')],
    ['damaged', (text) => text + text],
    ['damaged', (text) => Buffer.from(text, 'latin1')],
  ])('is rejected as %s (%#)', async (code, transformText) => {
    await expect(readRecords(transformText(await writeText()))).rejects.toMatchObject({ code });
  });

  it('is rejected by its size alone', async () => {
    await expect(readRecords('', BACKUP_MAX_BYTES + 1)).rejects.toMatchObject({
      code: 'oversized',
    });
  });

  it('loads no record ahead of its reader', async () => {
    let loadCount = 0;
    const loaders = Array(100).fill(async () => ((loadCount += 1), RECORDS[1]));
    const reader = createBackupStream(loaders, new Date(0)).getReader();
    await reader.read();
    await reader.read();
    expect(loadCount).toBeLessThanOrEqual(2);
  });
});
