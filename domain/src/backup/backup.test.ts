import { describe, expect, it } from 'vitest';

import { BACKUP_MAX_BYTES } from './backup-format';
import { mergeChecklists, mergeItems } from './merge-items';
import { readBackup } from './read-backup';
import { createBackupStream } from './write-backup';

const RECORDS = [
  { type: 'trips', version: 1, state: { trips: [{ name: 'Crête de l’Étang\n🥾' }] } },
  { type: 'track', id: 'a', version: 1, state: [[6, 45, -1]] },
];

function writeText(records = RECORDS) {
  const loaders = records.map((record) => async () => record);
  return new Response(createBackupStream(loaders, new Date(0))).text();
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

describe('merging', () => {
  it('keeps the device’s items, and counts those over the limit', () => {
    const backup = ['a', 'b', 'b', 'c'].map((id) => ({ id, name: 'backup' }));
    expect(mergeItems([{ id: 'a', name: 'device' }], backup, 2)).toEqual({
      items: [
        { id: 'a', name: 'device' },
        { id: 'b', name: 'backup' },
      ],
      restoredCount: 1,
      presentCount: 2,
      overLimitCount: 1,
    });
  });

  it('joins two checklists of one place, once', () => {
    const place = { id: 'lake' };
    const water = { id: '1', templateKey: 'water', done: true };
    const map = { id: '3', text: 'Map', done: false };
    const backup = [{ id: 'old', place, items: [{ ...water, id: '2', done: false }, map] }];
    const { items } = mergeChecklists([{ id: 'new', place, items: [water] }], backup);
    expect(items).toEqual([{ id: 'new', place, items: [water, map] }]);
    expect(mergeChecklists(items, backup)).toMatchObject({ items, restoredCount: 0 });
  });
});
