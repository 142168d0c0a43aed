import type { OpenedDocument } from '../document/openedDocument';
import type { EngineRuntime } from '../runtime';
import { decodeText } from './decodeText';
import { createFlowDocument, type FlowContent } from './flowDocument';
import { parseHtml } from './html/parseHtml';
import { parseRtf } from './rtf/parseRtf';
import { parseTxt } from './txt/parseTxt';

/** The number of bytes or characters that are searched for the signature of a format. */
const PROLOG_LENGTH = 4096;

const RTF_PATTERN = /^\s*\{\\rtf\d/;
const HTML_PROLOG_PATTERN = /<\?xml[^>]*>|<!--[^]*?-->/g;
const HTML_DOCUMENT_PATTERN = /^\s*<(!doctype\s+html|html|head|body|meta|title)[\s>]/i;
const HTML_FILE_NAME_PATTERN = /\.x?html?$/i;
const HTML_TAG_PATTERN = /<\/?[a-z][a-z\d]*[\s/>]/i;

/** A fragment has no signature, so only `fileName` distinguishes it from text about HTML. */
function isHtml(text: string, fileName: string): boolean {
  const start = text.slice(0, PROLOG_LENGTH).replace(HTML_PROLOG_PATTERN, '');
  if (HTML_DOCUMENT_PATTERN.test(start)) return true;
  return HTML_FILE_NAME_PATTERN.test(fileName) && HTML_TAG_PATTERN.test(text);
}

function parseTextFile(bytes: Uint8Array, fileName: string): FlowContent {
  const start = new TextDecoder().decode(bytes.subarray(0, PROLOG_LENGTH));
  if (RTF_PATTERN.test(start)) return parseRtf(bytes);
  const text = decodeText(bytes);
  return isHtml(text, fileName) ? parseHtml(text) : parseTxt(text);
}

export async function openTextDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  fileName: string,
): Promise<OpenedDocument> {
  return createFlowDocument(runtime, bytes, parseTextFile(bytes, fileName));
}
