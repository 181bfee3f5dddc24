import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';

import { createManagedProcess } from '../bench/harness/managed-process';
import { waitUntil } from '../bench/harness/server-process';

const SERVICES = ['s3', 'master', 'volume', 'filer'];
const STARTUP_TIMEOUT_MS = 50_000;
const DEFAULT_PORTS = Array.from({ length: 10 }, (_port, index) => 4270 + index);

/** Each service also listens for gRPC this far above its HTTP port. */
const GRPC_PORT_OFFSET = 10_000;

export function isSeaweedInstalled() {
  return spawnSync('weed', ['version']).status === 0;
}

function isPortFree(port: number) {
  return new Promise((resolve) => {
    const server = createServer().on('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

async function findFreePorts(candidatePorts: number[], portCount: number) {
  const ports = [];
  for (const port of candidatePorts) {
    if ((await isPortFree(port)) && (await isPortFree(port + GRPC_PORT_OFFSET))) ports.push(port);
  }
  if (ports.length < portCount) throw new Error(`${portCount} of ${candidatePorts} must be free`);
  return ports.slice(0, portCount);
}

/** Starts SeaweedFS on loopback with one bucket, and returns the `S3_*` variables that reach it. */
export async function startSeaweed(candidatePorts = DEFAULT_PORTS) {
  const directory = await mkdtemp(path.join(tmpdir(), 'vadrouille-seaweed-'));
  const ports = await findFreePorts(candidatePorts, SERVICES.length);
  const credentials = { accessKeyId: 'test', secretAccessKey: randomUUID() };
  const serverProcess = createManagedProcess(
    'weed',
    [
      ...['server', '-s3', `-dir=${directory}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
      ...['-master.telemetry=false', '-master.volumeSizeLimitMB=16', '-master.peers=none'],
      ...['-s3.port.iceberg=0', '-s3.localSocket=s3.sock', '-filer.localSocket=filer.sock'],
      ...SERVICES.map((service, index) => `-${service}.port=${ports[index]}`),
      '-volume.max=100',
    ],
    {
      cwd: directory,
      stdio: 'ignore',
      env: {
        PATH: process.env.PATH,
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    },
  );
  const stop = async () => {
    await serverProcess.stop();
    await rm(directory, { recursive: true });
    // No flag sets the path of these sockets.
    for (const [index, port] of ports.entries()) {
      await rm(`/tmp/seaweedfs-${SERVICES[index]}-grpc-${port + GRPC_PORT_OFFSET}.sock`, {
        force: true,
      });
    }
  };

  const environment = {
    S3_ENDPOINT: `http://127.0.0.1:${ports[0]}`,
    S3_BUCKET: 'photos',
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  const endpoint = environment.S3_ENDPOINT;
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const createBucket = () =>
    client
      .send(new CreateBucketCommand({ Bucket: environment.S3_BUCKET }))
      .then(Boolean, () => false);
  try {
    await serverProcess.start();
    await waitUntil('SeaweedFS has created the bucket', STARTUP_TIMEOUT_MS, createBucket);
  } catch (error) {
    await stop();
    throw error;
  }
  return { environment, serverProcess, stop };
}
