const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

const MIME_TYPES: Partial<Record<string, string>> = {
  pdf: 'application/pdf',
  docx: `${OFFICE_MIME_PREFIX}.wordprocessingml.document`,
  xlsx: `${OFFICE_MIME_PREFIX}.spreadsheetml.sheet`,
  pptx: `${OFFICE_MIME_PREFIX}.presentationml.presentation`,
  txt: 'text/plain',
  csv: 'text/csv',
  rtf: 'application/rtf',
  html: 'text/html',
  jpg: 'image/jpeg',
  png: 'image/png',
  zip: 'application/zip',
};

/** File systems allow 255 bytes, and the page number and extension need some. */
const MAX_BASE_NAME_BYTES = 200;
const FALLBACK_BASE_NAME = 'Twinleaf';

/** Path separators, characters that Windows and memory cards refuse, and a dot that would hide the file. */
const FORBIDDEN_CHARACTER_PATTERN = /[/\\:*?"<>|]|^\./g;
/** Direction overrides can disguise an extension. Joiners stay, since Persian and emoji need them. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

export function getMimeType(extension: string): string {
  return MIME_TYPES[extension] ?? 'application/octet-stream';
}

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = [...text].slice(0, maxByteCount);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns `name` as one safe path segment, in its own script, without a repeated `extension`. */
export function createBaseName(name: string, extension: string): string {
  const visibleName = name
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim();
  const hasExtension = visibleName.toLowerCase().endsWith(`.${extension}`);
  const stem = hasExtension ? visibleName.slice(0, -extension.length - 1) : visibleName;
  const baseName = truncateToBytes(
    stem.replace(FORBIDDEN_CHARACTER_PATTERN, '_'),
    MAX_BASE_NAME_BYTES,
  ).replace(/[. ]+$/, '');
  if (WINDOWS_DEVICE_NAME_PATTERN.test(baseName)) return `${baseName}_`;
  return baseName || FALLBACK_BASE_NAME;
}

/** Pads the page number, so that the files sort in page order. */
export function createPageFileName(
  baseName: string,
  extension: string,
  pageIndex: number,
  pageCount: number,
): string {
  if (pageCount === 1) return `${baseName}.${extension}`;
  return `${baseName}-${String(pageIndex + 1).padStart(String(pageCount).length, '0')}.${extension}`;
}
