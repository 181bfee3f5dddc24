import {
  BACKUP_FORMAT_NAME,
  BACKUP_VERSION,
  type BackupRecord,
} from '@vadrouille/domain/backup/backup-format';

/** Returns null for a record that is left out. */
export type RecordLoader = () => Promise<BackupRecord | null>;

/** Loads each record only when the stream's reader needs it. */
export function createBackupStream(
  loaders: readonly RecordLoader[],
  createdAt: Date,
): ReadableStream<Uint8Array> {
  const encoder = new TextEncoder();
  const encodeLine = (value: object): Uint8Array => encoder.encode(`${JSON.stringify(value)}\n`);
  const pendingLoaders = [...loaders];
  let recordCount = 0;
  return new ReadableStream({
    start(controller): void {
      controller.enqueue(
        encodeLine({ format: BACKUP_FORMAT_NAME, version: BACKUP_VERSION, createdAt }),
      );
    },
    async pull(controller): Promise<void> {
      while (pendingLoaders.length > 0) {
        const record = await pendingLoaders.shift()!();
        if (!record) continue;
        recordCount += 1;
        return controller.enqueue(encodeLine(record));
      }
      controller.enqueue(encodeLine({ type: 'end', recordCount }));
      controller.close();
    },
  });
}
