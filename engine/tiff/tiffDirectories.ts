import * as UTIF from 'utif2';

import { AppError } from '../../src/domain/errors';
import { MAX_PAGE_COUNT } from '../../src/domain/limits';

export const TIFF_TAGS = {
  subfileType: 254,
  width: 256,
  height: 257,
  compression: 259,
  photometricInterpretation: 262,
  orientation: 274,
  samplesPerPixel: 277,
  xResolution: 282,
  yResolution: 283,
  planarConfiguration: 284,
};

/** The offsets and lengths of strips, and of tiles. */
const PIXEL_DATA_TAGS = [
  ['t273', 't279'],
  ['t324', 't325'],
];
const DIRECTORY_ENTRY_BYTES = 12;
/** Allows one thumbnail for each page. */
const MAX_DIRECTORY_COUNT = 2 * MAX_PAGE_COUNT;
/** The subfile types of thumbnails and transparency masks. */
const NON_PAGE_SUBFILE_FLAGS = 0b101;

/** Returns the first value of `tag`, with a rational divided out. */
export function readTag(directory: UTIF.IFD, tag: number): number | undefined {
  const value = (directory[`t${tag}`] as (number | number[])[] | undefined)?.[0];
  return Array.isArray(value) ? value[0] / value[1] : value;
}

/**
 * utif2 follows offsets and counts unchecked, so a circular chain or a huge count never ends.
 * Reading outside `view` throws a RangeError.
 */
function checkDirectoryChain(view: DataView): void {
  const isLittleEndian = view.getUint8(0) === 'I'.charCodeAt(0);
  const visitedOffsets = new Set<number>();
  let offset = view.getUint32(4, isLittleEndian);
  do {
    if (visitedOffsets.has(offset)) throw new RangeError(`Directory offset=${offset} repeats`);
    visitedOffsets.add(offset);
    if (visitedOffsets.size > MAX_DIRECTORY_COUNT) {
      throw new AppError('too_many_pages', `directoryCount exceeds ${MAX_DIRECTORY_COUNT}`, {
        limit: MAX_PAGE_COUNT,
      });
    }
    const end = offset + 2 + view.getUint16(offset, isLittleEndian) * DIRECTORY_ENTRY_BYTES;
    for (let entry = offset + 2; entry < end; entry += DIRECTORY_ENTRY_BYTES) {
      const valueCount = view.getUint32(entry + 4, isLittleEndian);
      if (valueCount > view.byteLength)
        throw new RangeError(`valueCount=${valueCount} exceeds fileLength=${view.byteLength}`);
    }
    offset = view.getUint32(end, isLittleEndian);
  } while (offset !== 0);
}

/** utif2 would fill in what is missing with black, or loop over a false length. */
function checkPixelData(directory: UTIF.IFD, fileLength: number): void {
  for (const [offsetsTag, lengthsTag] of PIXEL_DATA_TAGS) {
    const [offsets = [], lengths = []] = [
      directory[offsetsTag],
      directory[lengthsTag],
    ] as number[][];
    if (offsets.some((offset, index) => offset + (lengths[index] ?? 0) > fileLength)) {
      throw new RangeError(`Pixel data ends after fileLength=${fileLength}`);
    }
  }
}

/** Returns the image directories that are pages, without decoding their pixels. */
export function readPageDirectories(buffer: ArrayBuffer): UTIF.IFD[] {
  checkDirectoryChain(new DataView(buffer));
  const images = UTIF.decode(buffer).filter(
    (directory) => readTag(directory, TIFF_TAGS.width) && readTag(directory, TIFF_TAGS.height),
  );
  if (images.length === 0) throw new RangeError('No directory has a width and a height');
  for (const directory of images) checkPixelData(directory, buffer.byteLength);
  const pages = images.filter(
    (directory) =>
      ((readTag(directory, TIFF_TAGS.subfileType) ?? 0) & NON_PAGE_SUBFILE_FLAGS) === 0,
  );
  return pages.length > 0 ? pages : images;
}
