import { appendFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import pMap from 'p-map';

import {
  type DownloadClient,
  DownloadError,
} from '../../../infrastructure/download/download-client';
import { getErrorMessage, ImportError } from '../../../infrastructure/import-error';
import type { DataFile } from '../../pipeline/data-directory';
import type { RunSource } from './run-source';

const CONCURRENT_FILE_COUNT = 4;

interface Download {
  client: DownloadClient;
  source: RunSource;
  outputDirectory: string;
}

function isNotFound(error: unknown): boolean {
  return error instanceof DownloadError && error.isNotFound;
}

/** Returns no file for an optional one that is missing, or that has no used message. */
async function downloadFile(
  { client, source, outputDirectory }: Download,
  url: string,
): Promise<DataFile[]> {
  const relativePath = basename(url);
  const path = join(outputDirectory, encodeURIComponent(relativePath));
  const isOptional = source.isOptional?.(url);
  try {
    const ranges = await source.listRanges(client, url);
    if (ranges.length === 0 && isOptional) return [];
    if (ranges.length === 0) throw new Error('no forecast field found');
    for (const range of ranges) await appendFile(path, await client.fetchRange(url, range));
    return [{ path, relativePath }];
  } catch (cause) {
    if (isOptional && isNotFound(cause)) return [];
    if (cause instanceof DownloadError) throw cause;
    throw new ImportError(`${relativePath}: ${getErrorMessage(cause)}`, { cause });
  }
}

/** After a failure, starts no other file and waits for those in progress before it throws. */
async function downloadFiles(download: Download, urls: readonly string[]): Promise<DataFile[]> {
  const files: DataFile[] = [];
  const errors: unknown[] = [];
  await pMap(
    urls,
    async (url) => {
      try {
        if (errors.length === 0) files.push(...(await downloadFile(download, url)));
      } catch (error) {
        errors.push(error);
      }
    },
    { concurrency: CONCURRENT_FILE_COUNT },
  );
  if (errors.length > 0) throw errors[0];
  return files;
}

/** Tells whether the file that is published last exists. An earlier one may still be missing. */
export async function isRunPublished(
  client: DownloadClient,
  source: RunSource,
  runTime: Date,
): Promise<boolean> {
  try {
    await client.fetchByteCount(source.listUrls(runTime)[0]!);
    return true;
  } catch (error) {
    if (isNotFound(error)) return false;
    throw error;
  }
}

/** Downloads the used messages of a run. Returns undefined when one of its files is not published. */
export async function downloadRun(
  download: Download,
  runTime: Date,
): Promise<DataFile[] | undefined> {
  const urls = download.source.listUrls(runTime);
  try {
    // The first URL is published last, so an unfinished run costs one request.
    const lastFiles = await downloadFiles(download, urls.slice(0, 1));
    return [...(await downloadFiles(download, urls.slice(1))), ...lastFiles];
  } catch (error) {
    if (isNotFound(error)) return undefined;
    throw error;
  }
}
