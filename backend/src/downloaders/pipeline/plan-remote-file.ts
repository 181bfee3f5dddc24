import { hash } from 'node:crypto';
import { join } from 'node:path';

import type { DownloadClient } from '../../infrastructure/download/download-client';
import type { PlannedFile } from './download-source';
import { formatByteCount } from './format-size';

interface RemoteFileOptions {
  url: string;
  relativePath: string;
  /** Converts the publisher's format to one that the import reads. */
  convertFile?: (inputPath: string, outputPath: string) => Promise<void>;
  /** Throws when the import would reject the file. May return its row count. */
  verifyFile: (path: string) => Promise<number | void>;
}

export async function planRemoteFile(
  client: DownloadClient,
  { url, relativePath, convertFile, verifyFile }: RemoteFileOptions,
): Promise<PlannedFile> {
  const { byteCount, validator } = await client.fetchMetadata(url);
  const totalSuffix = byteCount ? ` of ${formatByteCount(byteCount)}` : '';
  return {
    relativePath,
    byteCount,
    validator,
    // The key is stored, and a URL may contain credentials.
    requestKey: hash('sha256', url),
    async createFile({ directory, outputPath, reportProgress }) {
      const downloadPath = convertFile ? join(directory, 'input') : outputPath;
      await client.downloadFile(url, downloadPath, {
        byteCount,
        validator,
        onProgress: (writtenByteCount) =>
          reportProgress(formatByteCount(writtenByteCount) + totalSuffix),
      });
      await convertFile?.(downloadPath, outputPath);
      return verifyFile(outputPath);
    },
  };
}
