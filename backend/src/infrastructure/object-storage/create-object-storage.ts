import { access, constants, mkdir } from 'node:fs/promises';

import { z } from 'zod';

import { httpUrlSchema, parseConfig } from '../config';
import { OperatorError } from '../operator-error';
import { DiskObjectStorage } from './disk-object-storage';
import type { ObjectStorage } from './object-storage';

const s3ConfigSchema = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

async function createWritableDirectory(storageDirectory: string): Promise<void> {
  try {
    await mkdir(storageDirectory, { recursive: true });
    await access(storageDirectory, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `STORAGE_DIR (${storageDirectory}) must be a writable directory: ${(error as Error).message}`,
    );
  }
}

/** Any `S3_*` variable selects S3, so a partial configuration is an error and never the disk. */
export async function createObjectStorage(
  storageDirectory: string,
  environment: NodeJS.ProcessEnv = process.env,
): Promise<ObjectStorage> {
  if (!Object.keys(s3ConfigSchema.shape).some((name) => environment[name])) {
    await createWritableDirectory(storageDirectory);
    return new DiskObjectStorage(storageDirectory);
  }
  const config = parseConfig(s3ConfigSchema, environment);
  const { S3ObjectStorage } = await import('./s3-object-storage');
  return new S3ObjectStorage({
    bucket: config.S3_BUCKET,
    region: config.S3_REGION,
    endpoint: config.S3_ENDPOINT,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });
}
