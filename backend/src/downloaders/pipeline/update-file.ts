import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { DAY_MS } from '@vadrouille/domain/units/durations';
import { z } from 'zod';

import { isMassRemoval } from '../../importers/sources/is-mass-removal';
import { DownloadError } from '../../infrastructure/download/download-client';
import { readFileSize } from '../../infrastructure/files';
import type { PlannedFile, Staging } from './download-source';

/** Hidden, so that the import ignores it. */
const STATE_DIRECTORY = '.download';
const UNVERSIONED_MAX_AGE_MS = DAY_MS;

const versionSchema = z.object({
  requestKey: z.string(),
  validator: z.string().optional(),
  timestampMs: z.number(),
});
const stateSchema = z.object({
  staged: versionSchema.optional(),
  held: versionSchema.extend({ byteCount: z.number(), rowCount: z.number().optional() }).optional(),
});
type FileVersion = z.infer<typeof versionSchema>;
type FileState = z.infer<typeof stateSchema>;

function getStatePath(dataDirectory: string, { relativePath }: PlannedFile): string {
  return join(dataDirectory, STATE_DIRECTORY, `${relativePath}.state.json`);
}

/** A missing or unreadable state only costs a new download. */
function readState(statePath: string): Promise<FileState> {
  return readFile(statePath, 'utf8')
    .then((text) => stateSchema.parse(JSON.parse(text)))
    .catch(() => ({}));
}

function isCurrent(version: FileVersion | undefined, file: PlannedFile, now: Date): boolean {
  if (version?.requestKey !== file.requestKey || version.validator !== file.validator) return false;
  return Boolean(file.validator) || now.getTime() - version.timestampMs < UNVERSIONED_MAX_AGE_MS;
}

export async function isUpToDate(
  dataDirectory: string,
  file: PlannedFile,
  now: Date,
): Promise<boolean> {
  const { held } = await readState(getStatePath(dataDirectory, file));
  const byteCount = await readFileSize(join(dataDirectory, file.relativePath));
  return isCurrent(held, file, now) && held?.byteCount === byteCount;
}

/** Builds `file` in its staging directory, and replaces the stored file only once verified. */
export async function updateFile(
  dataDirectory: string,
  file: PlannedFile,
  now: Date,
  reporters: Pick<Staging, 'reportProgress' | 'reportNotice'>,
): Promise<void> {
  const { relativePath, requestKey, validator } = file;
  const path = join(dataDirectory, relativePath);
  const directory = join(dataDirectory, STATE_DIRECTORY, relativePath);
  const durableDirectory = `${directory}.durable`;
  const outputPath = join(directory, basename(path));
  const statePath = getStatePath(dataDirectory, file);
  const writeState = (state: FileState): Promise<void> =>
    writeFile(statePath, JSON.stringify(state));
  const clearStaging = (): Promise<void> => rm(directory, { recursive: true, force: true });

  async function installOutput(): Promise<void> {
    await mkdir(dirname(path), { recursive: true });
    await rename(outputPath, path);
  }

  const { staged, held } = await readState(statePath);
  const version = { requestKey, validator, timestampMs: now.getTime() };
  const isResumable = isCurrent(staged, file, now);
  if (!isResumable) await clearStaging();
  await mkdir(directory, { recursive: true });
  if (!isResumable) await writeState({ staged: version, held });

  try {
    const staging = { directory, durableDirectory, outputPath, installPartialFile: installOutput };
    const rowCount = (await file.createFile({ ...staging, ...reporters })) ?? undefined;
    const storedRowCount = (await readFileSize(path)) > 0 ? held?.rowCount : undefined;
    if (
      rowCount !== undefined &&
      storedRowCount &&
      isMassRemoval(storedRowCount - rowCount, storedRowCount)
    ) {
      throw new Error(
        `the new version has ${rowCount} rows and the stored one ${storedRowCount}; ` +
          'delete the stored file to accept it',
      );
    }
    await installOutput();
    await writeState({ held: { ...version, byteCount: await readFileSize(path), rowCount } });
  } catch (error) {
    // A failed transfer is resumed. Content that failed verification must be fetched again.
    if (!(error instanceof DownloadError)) await clearStaging();
    throw error;
  }
  await clearStaging();
  await rm(durableDirectory, { recursive: true, force: true });
}
