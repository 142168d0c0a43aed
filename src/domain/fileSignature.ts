export type FileSignature = 'pdf' | 'zip' | 'compoundFile' | 'tiff' | 'jpeg' | 'png' | 'heic';

/** PDF readers accept a header anywhere in the first kilobyte. */
const HEADER_LENGTH = 1024;

const SIGNATURE_PATTERNS: [FileSignature, RegExp][] = [
  ['zip', /^PK(\x03\x04|\x05\x06)/],
  ['compoundFile', /^\xd0\xcf\x11\xe0/],
  ['tiff', /^(II\*\0|MM\0\*)/],
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['heic', /^.{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/s],
  ['pdf', /^%PDF-|%PDF-\d\.\d\s+(%|\d+ \d+ obj)/],
];

/** Identifies a binary format by its first bytes. Text formats have no signature. */
export function detectFileSignature(bytes: Uint8Array): FileSignature | null {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  return SIGNATURE_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}
