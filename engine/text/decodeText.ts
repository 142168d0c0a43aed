import { analyse } from 'chardet';

import { AppError } from '../../src/domain/errors';
import { decodeByteString, encodeByteString } from './byteStrings';

/** chardet's rating of valid UTF-8 with few non-ASCII letters. Latin-1 can outscore it. */
const VALID_UTF8_CONFIDENCE = 80;

/** Lines or tags with bytes outside ASCII. More would take long and decide nothing. */
const MAX_SAMPLE_PART_COUNT = 2000;

/** The fraction of control, private-use and undecodable characters above which data is not text. */
const MAX_NON_TEXT_CHARACTER_RATIO = 0.05;
const UNASSIGNED_CHARACTER_PATTERN = /[\p{Co}\p{Cn}\ufffd]/gu;

/** Control characters other than tab, the line and page breaks, and the DOS end-of-file mark. */
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\n\v\f\r\cZ]/gu;

/** ECMA-48: control sequences such as colors, operating system commands, and ASCII selection. */
const TERMINAL_ESCAPE_PATTERN = /\x1b(?:\[[0-?]*[ -/]*[@-~]|\]\P{Cc}*(?:\x07|\x1b\\)|\(B)/gu;

const DECLARATION_LENGTH = 4096;
const META_CHARSET_PATTERN = /<meta\s[^>]*?charset\s*=\s*["']?\s*([\w-]+)/i;

/** Decodes `bytes`, dropping a byte order mark. Throws if `encoding` is not a known label. */
export function decodeBytes(bytes: Uint8Array, encoding: string): string {
  const decoder = new TextDecoder(encoding);
  // Without `stream`, Node 20 reads windows-1252 as Latin-1, which loses quotation marks and €.
  return decoder.decode(bytes, { stream: true }) + decoder.decode();
}

/** chardet counts letter sequences, so in a web page the English of tags and styles would decide. */
function selectSample(bytes: Uint8Array): Uint8Array {
  const parts = decodeByteString(bytes)
    .split(/(?=[<\n])/)
    .filter((part) => /[^\t-\r -~]/.test(part));
  return encodeByteString(parts.slice(0, MAX_SAMPLE_PART_COUNT).join(''));
}

/** Returns the legacy code page that a web page declares, if `TextDecoder` knows it. */
function readDeclaredCodePage(bytes: Uint8Array): string | null {
  const start = decodeByteString(bytes.subarray(0, DECLARATION_LENGTH));
  const label = META_CHARSET_PATTERN.exec(start)?.[1];
  try {
    return label && !/^(utf|unicode)/i.test(label) ? new TextDecoder(label).encoding : null;
  } catch {
    return null;
  }
}

/** Valid UTF-8 outranks a declaration, which editors leave unchanged when they convert a page. */
function detectEncoding(bytes: Uint8Array): string {
  const matches = analyse(selectSample(bytes));
  const utf8Match = matches.find(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
  );
  return utf8Match?.name ?? readDeclaredCodePage(bytes) ?? matches[0]?.name ?? 'UTF-8';
}

function isBinaryData(text: string): boolean {
  const readableText = text
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .replace(UNASSIGNED_CHARACTER_PATTERN, '');
  return text.length - readableText.length > text.length * MAX_NON_TEXT_CHARACTER_RATIO;
}

export function decodeText(bytes: Uint8Array): string {
  const encoding = detectEncoding(bytes);
  let text: string;
  try {
    text = decodeBytes(bytes, encoding).replace(TERMINAL_ESCAPE_PATTERN, '');
  } catch {
    throw new AppError('unknown_text_encoding', `TextDecoder cannot decode encoding=${encoding}`);
  }
  if (isBinaryData(text)) {
    throw new AppError('unsupported_type', 'The file holds binary data with no known signature');
  }
  return text.replace(CONTROL_CHARACTER_PATTERN, ' ');
}
