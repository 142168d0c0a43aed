/** Pages often share one resource dictionary, which would carry a removed page's pictures along. */
import { PDFDict, PDFName, PDFPageLeaf, PDFRawStream, type PDFObject } from 'pdf-lib';

import { AppError } from '../../../../src/domain/errors';
import {
  listElements,
  lookUp,
  lookUpDictionary,
  lookUpName,
  lookUpNumber,
} from '../../objects/dictionaries';
import { decodeStream } from '../../objects/streams';

/** Color spaces stay, since `DefaultRGB` applies without being named. */
const PRUNED_CATEGORIES = ['XObject', 'Font', 'Pattern', 'Shading', 'ExtGState', 'Properties'];
/** It also matches inside strings and inline images, which only keeps more than is needed. */
const NAME_PATTERN = /\/[^\0\t\n\f\r ()<>[\]{}/%]*/g;
const DECODING_CHUNK_BYTES = 8192;

function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let start = 0; start < bytes.length; start += DECODING_CHUNK_BYTES) {
    text += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(start, start + DECODING_CHUNK_BYTES),
    );
  }
  return text;
}

function listNames(stream: PDFRawStream): PDFName[] {
  try {
    const predictor = lookUpNumber(lookUpDictionary(stream.dict, 'DecodeParms'), 'Predictor') ?? 1;
    if (predictor > 1) throw new Error(`pdf-lib ignores Predictor=${predictor}`);
    const tokens = new Set(decodeLatin1(decodeStream(stream)).match(NAME_PATTERN));
    return [...tokens].map((token) => PDFName.of(token.slice(1)));
  } catch (error) {
    throw new AppError('damaged_file', `A content stream cannot be decoded: ${error}`);
  }
}

/** Returns the streams that a page, form, pattern or Type 3 font draws with. */
function listContentStreams(owner: PDFObject | undefined): PDFRawStream[] {
  let streams: (PDFObject | undefined)[] = [owner];
  if (owner instanceof PDFPageLeaf) {
    const contents = lookUp(owner, 'Contents');
    streams = [contents, ...listElements(contents)];
  } else if (owner instanceof PDFDict) {
    const glyphs = lookUpDictionary(owner, 'CharProcs')?.values() ?? [];
    streams = glyphs.map((glyph) => owner.context.lookup(glyph));
  }
  return streams.filter((stream) => stream instanceof PDFRawStream);
}

/** A form or Type 3 font without resources of its own uses those of the page. */
function inheritsResources(resource: PDFObject | undefined): boolean {
  const dictionary = resource instanceof PDFRawStream ? resource.dict : resource;
  if (!(dictionary instanceof PDFDict) || lookUp(dictionary, 'Resources')) return false;
  return ['Form', 'Type3'].includes(lookUpName(dictionary, 'Subtype') ?? '');
}

/** Returns a copy of `resources` with only the entries that the content of `owner` names. */
export function selectUsedResources(owner: PDFDict | PDFRawStream, resources: PDFDict): PDFDict {
  const { context } = resources;
  const selected = resources.clone();
  const categories = PRUNED_CATEGORIES.flatMap((key) => {
    const all = lookUpDictionary(resources, key);
    const used = context.obj({});
    if (all) selected.set(PDFName.of(key), used);
    return all ? [{ all, used }] : [];
  });
  const streams = new Set(categories.length > 0 ? listContentStreams(owner) : []);
  for (const stream of streams) {
    for (const name of listNames(stream)) {
      for (const { all, used } of categories.filter((category) => category.all.has(name))) {
        used.set(name, all.get(name)!);
        const resource = all.lookup(name);
        if (inheritsResources(resource))
          listContentStreams(resource).forEach((inner) => streams.add(inner));
      }
    }
  }
  return selected;
}
