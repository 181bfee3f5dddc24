// JavaScript, so that a worker thread loads this file with no TypeScript loader.
import '@tensorflow/tfjs-backend-wasm';

import { loadGraphModel } from '@tensorflow/tfjs-converter';
import { div, io, setBackend, tensor4d, tidy } from '@tensorflow/tfjs-core';
// nsfwjs supplies only the model: its `load` needs all of @tensorflow/tfjs, which is not installed.
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';

await setBackend('wasm');
const { default: modelJson } = await MobileNetV2MidModel.modelJson();
const bundles = await Promise.all(MobileNetV2MidModel.weightBundles.map((load) => load()));
const weights = Buffer.concat(bundles.map((bundle) => Buffer.from(bundle.default, 'base64')));
const weightSpecs = io.getWeightSpecs(modelJson.weightsManifest);
const model = await loadGraphModel(
  io.fromMemory(io.getModelArtifactsForJSONSync(modelJson, weightSpecs, weights.buffer)),
);

/**
 * @param {import('./image-classifier').ClassifierInput} input
 * @returns {Float32Array} The probability of each class.
 */
export default function classifyPixels({ pixels, sidePx }) {
  return tidy(() =>
    model.predict(div(tensor4d(pixels, [1, sidePx, sidePx, 3], 'float32'), 255)).dataSync(),
  );
}
