import type { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  type S3ServiceException,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import { isConnectionError } from '../database/database-errors';
import { type ByteRange, type ObjectStorage, StorageUnavailableError } from './object-storage';
import { BucketFullError } from './storage-full';

const INSUFFICIENT_STORAGE_STATUS = 507;
const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 30_000;

export interface S3Options {
  bucket: string;
  region: string;
  /** Undefined for Amazon S3. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function convertRequestError(error: Error & Partial<S3ServiceException>): Error {
  const statusCode = error.$metadata?.httpStatusCode ?? 0;
  if (statusCode === INSUFFICIENT_STORAGE_STATUS || error.name.endsWith('QuotaExceeded')) {
    return new BucketFullError(`The object store is full: ${error.message}`);
  }
  if (statusCode < 500 && error.name !== 'TimeoutError' && !isConnectionError(error)) return error;
  return new StorageUnavailableError(`The object store is unavailable: ${error.message}`);
}

export class S3ObjectStorage implements ObjectStorage {
  private readonly client: S3Client;
  private readonly bucket: string;

  constructor({ bucket, region, endpoint, accessKeyId, secretAccessKey }: S3Options) {
    this.bucket = bucket;
    this.client = new S3Client({
      region,
      endpoint,
      forcePathStyle: endpoint !== undefined,
      credentials: { accessKeyId, secretAccessKey },
      // Many S3-compatible stores reject the checksum headers that the SDK sends by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
      },
    });
    // The `initialize` step encloses the SDK's own retries.
    this.client.middlewareStack.add(
      (next) => (request) =>
        next(request).catch((error: Error) => Promise.reject(convertRequestError(error))),
      { step: 'initialize' },
    );
  }

  async putObject(key: string, body: Buffer): Promise<void> {
    await this.client.send(new PutObjectCommand({ Bucket: this.bucket, Key: key, Body: body }));
  }

  async getObject(key: string): Promise<Buffer | null> {
    const stream = await this.getObjectStream(key);
    return stream && Buffer.concat((await stream.toArray()) as Buffer[]);
  }

  async putObjectStream(key: string, body: Readable): Promise<void> {
    const params = { Bucket: this.bucket, Key: key, Body: body };
    await new Upload({ client: this.client, params }).done();
  }

  async getObjectStream(key: string, range?: ByteRange): Promise<Readable | null> {
    const rangeHeader = range && `bytes=${range.start}-${range.end}`;
    try {
      const { Body } = await this.client.send(
        new GetObjectCommand({ Bucket: this.bucket, Key: key, Range: rangeHeader }),
      );
      return Body as Readable;
    } catch (error) {
      if (error instanceof NoSuchKey) return null;
      throw error;
    }
  }

  async listObjectNames(directory: string): Promise<string[]> {
    const input = { Bucket: this.bucket, Prefix: `${directory}/`, Delimiter: '/' };
    const names: string[] = [];
    for await (const { Contents = [] } of paginateListObjectsV2({ client: this.client }, input)) {
      names.push(...Contents.map(({ Key = '' }) => Key.slice(input.Prefix.length)));
    }
    return names;
  }

  async deleteObject(key: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand({ Bucket: this.bucket, Key: key }));
  }
}
