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
const SLASH = 0x2f;
const NAME_DELIMITERS = new Set(new TextEncoder().encode('\0\t\n\f\r ()<>[]{}/%'));

/** Faster than parsing. It also finds names inside strings, which only keeps more than is needed. */
function findNameTokens(bytes: Uint8Array): Set<string> {
  const tokens = new Set<string>();
  for (let start = bytes.indexOf(SLASH); start >= 0; start = bytes.indexOf(SLASH, start + 1)) {
    let token = '';
    for (
      let offset = start + 1;
      offset < bytes.length && !NAME_DELIMITERS.has(bytes[offset]);
      offset++
    ) {
      token += String.fromCharCode(bytes[offset]);
    }
    tokens.add(token);
  }
  return tokens;
}

function listNames(stream: PDFRawStream): PDFName[] {
  const predictor = lookUpNumber(lookUpDictionary(stream.dict, 'DecodeParms'), 'Predictor') ?? 1;
  // pdf-lib would decode it wrongly, and the page would lose the resources that it uses.
  if (predictor > 1)
    throw new AppError('damaged_file', `A content stream has Predictor=${predictor}`);
  return [...findNameTokens(decodeStream(stream))].map(PDFName.of);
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
