// JavaScript, so that a worker thread loads this file with no TypeScript loader.
import '@tensorflow/tfjs-backend-wasm';

import * as tensorflow from '@tensorflow/tfjs';
import { load } from 'nsfwjs/core';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';

// `load` prints a banner, which would corrupt the JSON log. A worker has its own `console`.
console.info = () => {};

await tensorflow.setBackend('wasm');
const model = await load('MobileNetV2Mid', { modelDefinitions: [MobileNetV2MidModel] });

/**
 * @param {import('./image-classifier').ClassifierInput} input
 * @returns {Promise<import('nsfwjs/core').PredictionType[]>}
 */
export default async function classifyPixels({ pixels, sidePx }) {
  const tensor = tensorflow.tensor3d(pixels, [sidePx, sidePx, 3], 'int32');
  try {
    return await model.classify(tensor);
  } finally {
    tensor.dispose();
  }
}
