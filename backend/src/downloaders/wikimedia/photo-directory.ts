import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { parseOrThrow } from '../../importers/files/field-schemas';
import { readText } from '../../importers/files/read-text';

export const CREDITS_PATH = 'photos/credits.json';

/** Other entries of credits.json are the operator's own, and are kept. */
const DOWNLOADED_FILE_NAME = /^commons-(Q\d+|[\da-f]{16})\.jpg$/;

const entrySchema = z.looseObject({ file: z.string() });
export type CreditEntry = z.infer<typeof entrySchema>;

export function getPhotoFileName(sourceId: string): string {
  const itemId = /^wikidata:(Q\d+)$/.exec(sourceId)?.[1];
  return `commons-${itemId ?? hash('sha256', sourceId).slice(0, 16)}.jpg`;
}

/** The photos of a data directory during a download, which can stop at any point. */
export class PhotoDirectory {
  private readonly ownEntries: CreditEntry[];
  private readonly storedEntries: Map<string, CreditEntry>;
  /** The entries that the publisher has confirmed in this run, by file name. */
  private readonly currentEntries = new Map<string, CreditEntry>();
  private readonly stagedPaths = new Map<string, string>();

  private constructor(
    private readonly directory: string,
    entries: readonly CreditEntry[],
  ) {
    const downloadedEntries = entries.filter(({ file }) => DOWNLOADED_FILE_NAME.test(file));
    this.ownEntries = entries.filter(({ file }) => !DOWNLOADED_FILE_NAME.test(file));
    this.storedEntries = new Map(downloadedEntries.map((entry) => [entry.file, entry]));
  }

  static async open(dataDirectory: string): Promise<PhotoDirectory> {
    const path = join(dataDirectory, CREDITS_PATH);
    const content = existsSync(path) ? await json(readText(path)) : [];
    const entries = parseOrThrow(z.array(entrySchema), content, 'invalid stored file');
    return new PhotoDirectory(join(dataDirectory, 'photos'), entries);
  }

  get storedCount(): number {
    return this.storedEntries.size;
  }

  get currentCount(): number {
    return this.currentEntries.size;
  }

  get stagedCount(): number {
    return this.stagedPaths.size;
  }

  hasImage({ file, sourceUrl }: CreditEntry): boolean {
    const isSameSource = this.storedEntries.get(file)?.sourceUrl === sourceUrl;
    return isSameSource && existsSync(join(this.directory, file));
  }

  addEntry(entry: CreditEntry, stagedPath?: string): void {
    this.currentEntries.set(entry.file, entry);
    if (stagedPath) this.stagedPaths.set(entry.file, stagedPath);
  }

  /** Deletes the stored photos that this run has not confirmed. */
  async deleteWithdrawnPhotos(): Promise<void> {
    for (const file of this.storedEntries.keys()) {
      if (this.currentEntries.has(file)) continue;
      this.storedEntries.delete(file);
      await rm(join(this.directory, file), { force: true });
    }
  }

  /** Writes the credits to `outputPath`, and moves the staged images into the directory. */
  async writeFiles(outputPath: string): Promise<void> {
    const uncheckedEntries = [...this.storedEntries.values()].filter(
      ({ file }) => !this.currentEntries.has(file),
    );
    const entries = [...this.ownEntries, ...this.currentEntries.values(), ...uncheckedEntries];
    await writeFile(outputPath, JSON.stringify(entries, null, 2));
    await mkdir(this.directory, { recursive: true });
    for (const [file, stagedPath] of this.stagedPaths) {
      await rename(stagedPath, join(this.directory, file));
    }
    this.stagedPaths.clear();
  }
}
