import {
  decodeLog,
  encodeLogEntry,
  type LogEntry,
} from '@vadrouille/domain/recording/recording-log';

import { createSerialQueue } from '@/services/createSerialQueue';
import { appendToLogFile, deleteLogFile, readLogFile } from '@/services/files/logFile';
import { showToast } from '@/services/toasts';

export interface LogWriter {
  /** After a failed write, the entry stays in memory and is written with the next one. */
  appendEntry(entry: LogEntry): void;
  readEntries(): Promise<LogEntry[]>;
  deleteLog(): Promise<void>;
}

export function createLogWriter(recordingId: string): LogWriter {
  const fileName = `${recordingId}.log`;
  const enqueueOperation = createSerialQueue();
  let unwrittenText = '';
  let hasFailed = false;

  async function flushText(): Promise<void> {
    const text = unwrittenText;
    if (text === '') return;
    try {
      await appendToLogFile(fileName, text);
      unwrittenText = unwrittenText.slice(text.length);
      hasFailed = false;
    } catch {
      if (!hasFailed) {
        showToast({ tone: 'error', message: (t) => t('recording.saveFailed', { ns: 'guidance' }) });
      }
      hasFailed = true;
    }
  }

  return {
    appendEntry(entry): void {
      unwrittenText += encodeLogEntry(entry);
      void enqueueOperation(flushText);
    },
    async readEntries(): Promise<LogEntry[]> {
      let text = '';
      await enqueueOperation(async () => {
        text = (await readLogFile(fileName)) + unwrittenText;
      });
      return decodeLog(text);
    },
    deleteLog(): Promise<void> {
      unwrittenText = '';
      return enqueueOperation(() => deleteLogFile(fileName));
    },
  };
}
