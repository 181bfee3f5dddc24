import type { Piscina } from 'piscina';

import { openImage } from './open-image';

const MODEL_INPUT_SIDE_PX = 224;

/** The model's classes are Drawing, Hentai, Neutral, Porn and Sexy, in that order. */
const UNSAFE_CLASS_INDEXES = [1, 3, 4];

/** Includes the wait for the worker and the loading of the model. */
const CLASSIFICATION_TIMEOUT_MS = 30_000;

/** An idle worker exits after this long, which frees the model's memory. */
const WORKER_IDLE_TIMEOUT_MS = 15 * 60_000;

/** A square RGB image. */
export interface ClassifierInput {
  pixels: Uint8Array;
  sidePx: number;
}

type WorkerPool = Piscina<ClassifierInput, Float32Array>;

let workerPool: Promise<WorkerPool> | undefined;

async function createWorkerPool(): Promise<WorkerPool> {
  const { Piscina } = await import('piscina');
  return new Piscina({
    // The build writes a file of the same name beside its bundles.
    filename: new URL('./image-classifier.worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });
}

/** Returns the probability, from 0 to 1, that the JPEG `content` is sexual. */
export async function computeUnsafeProbability(content: Buffer): Promise<number> {
  const sidePx = MODEL_INPUT_SIDE_PX;
  const image = await openImage(content);
  const pixels = await image.resize(sidePx, sidePx, { fit: 'fill' }).raw().toBuffer();
  const pool = await (workerPool ??= createWorkerPool());
  const signal = AbortSignal.timeout(CLASSIFICATION_TIMEOUT_MS);
  const probabilities = await pool.run({ pixels, sidePx }, { signal });
  return UNSAFE_CLASS_INDEXES.reduce((sum, index) => sum + (probabilities[index] ?? NaN), 0);
}
