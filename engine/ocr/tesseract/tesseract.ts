import { gunzipSync } from 'fflate';
import createPlainModule from 'tesseract.js-core/tesseract-core-lstm.js';
import createSimdModule, {
  type TessBaseApi,
  type TesseractModule,
} from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import { simd as supportsSimd } from 'wasm-feature-detect';

import { LANGUAGES, type LanguageCode, type Script } from '../../../src/domain/languages';
import { cachePerRuntime, type EngineRuntime } from '../../runtime';
import type { LineWord } from '../reading/lineWord';
import { releaseBytes } from '../releaseBytes';
import type { GrayImage } from '../segmentation/grayImage';
import type { LineImage } from '../segmentation/textLine';
import { parseWords } from './parseWords';

export interface LineReader {
  /** Reads an image of exactly one line. Returns its words from left to right. */
  readLine(image: LineImage, language: LanguageCode): Promise<LineWord[]>;
}

const LSTM_ENGINE_MODE = 1;

/** Bypasses Tesseract's own layout analysis, which silently drops whole lines of Arabic script. */
const RAW_LINE_SEGMENTATION_MODE = 13;

/** A loaded model holds 3 to 10 MB of WASM heap, and that heap never shrinks. */
const MAX_LOADED_MODEL_COUNT = 4;

/** Tesseract reports the characters of these scripts as separate words. */
const FRAGMENTED_SCRIPTS: Script[] = ['thai', 'han', 'japanese', 'korean'];

async function loadModule(runtime: EngineRuntime): Promise<TesseractModule> {
  const [createModule, assetName] = (await supportsSimd())
    ? [createSimdModule, 'tesseract-core-simd-lstm.wasm']
    : [createPlainModule, 'tesseract-core-lstm.wasm'];
  // Tesseract prints notes on unused model parameters; failures arrive as return values.
  return createModule({ wasmBinary: await runtime.loadAsset(assetName), printErr: () => {} });
}

function createApi(module: TesseractModule, model: string, modelBytes: Uint8Array): TessBaseApi {
  const modelPath = `/${model}.traineddata`;
  const unpackedBytes = gunzipSync(modelBytes);
  module.FS.writeFile(modelPath, unpackedBytes, { canOwn: true });
  const api = new module.TessBaseAPI();
  const status = api.Init('/', model, LSTM_ENGINE_MODE);
  module.FS.unlink(modelPath);
  releaseBytes(modelBytes, unpackedBytes);
  if (status !== 0) throw new Error(`Tesseract Init failed: model=${model}, status=${status}`);
  api.SetPageSegMode(RAW_LINE_SEGMENTATION_MODE);
  // Line images are always dark on light, so the second, inverted pass only costs time.
  api.SetVariable('tessedit_do_invert', '0');
  api.SetVariable('preserve_interword_spaces', '1');
  return api;
}

function encodePgm({ data, width, height }: GrayImage): Uint8Array {
  const header = new TextEncoder().encode(`P5\n${width} ${height}\n255\n`);
  const bytes = new Uint8Array(header.length + data.length);
  bytes.set(header);
  bytes.set(data, header.length);
  return bytes;
}

async function createLineReader(runtime: EngineRuntime): Promise<LineReader> {
  const module = await loadModule(runtime);
  /** Ordered from least to most recently used. */
  const apis = new Map<string, TessBaseApi>();

  /** Evicts before it creates, so that the new model reuses the freed heap. */
  function loadModel(model: string, modelBytes: Uint8Array): TessBaseApi {
    if (apis.size >= MAX_LOADED_MODEL_COUNT) {
      const [[oldestModel, oldestApi]] = apis;
      apis.delete(oldestModel);
      module.destroy(oldestApi);
    }
    return createApi(module, model, modelBytes);
  }

  return {
    async readLine(image, language) {
      const { ocrModel: model, script } = LANGUAGES[language];
      let api = apis.get(model);
      if (!api) {
        const modelBytes = await runtime.loadAsset(`${model}.traineddata.gz`);
        // A concurrent call may have loaded the model in the meantime.
        api = apis.get(model) ?? loadModel(model, modelBytes);
      }
      apis.delete(model);
      apis.set(model, api);
      module.FS.writeFile('/input', encodePgm(image), { canOwn: true });
      if (api.SetImageFile(1, 0) !== 0 || api.Recognize(null) !== 0) {
        throw new Error(`Tesseract failed on a line: width=${image.width}, height=${image.height}`);
      }
      const lineText = FRAGMENTED_SCRIPTS.includes(script) ? api.GetUTF8Text() : null;
      return parseWords(api.GetTSVText(0), lineText, image.pageLeft);
    },
  };
}

export const loadLineReader = cachePerRuntime(createLineReader);
