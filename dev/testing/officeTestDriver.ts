import JSZip from 'jszip';

import type { OpenedDocument } from '../../engine/document/openedDocument';
import { openOfficeDocument } from '../../engine/office/openOfficeDocument';
import { translatePages } from '../../engine/office/testing/translatePages';
import type { Block } from '../../src/domain/blocks';
import type {
  DocumentInfo,
  ReadPage,
  SourceTranslation,
} from '../../src/domain/engine/documentApi';
import type { BlockReport } from '../../src/domain/exports';
import type { LanguageCode } from '../../src/domain/languages';
import { formatMarkup } from '../../src/domain/markup';
import { nodeRuntime, silentCallContext } from '../node/nodeRuntime';

export interface ReadFile {
  document: Required<OpenedDocument>;
  info: DocumentInfo;
  pages: ReadPage[];
  blocks: Block[];
  /** The text of each block with its inline codes. */
  markups: string[];
}

export interface TranslatedFile extends ReadFile {
  bytes: Uint8Array;
  report: BlockReport[];
  readPart(partName: string): Promise<string>;
}

interface TranslateOptions {
  language?: LanguageCode;
  content?: SourceTranslation['content'];
  pageIndexes?: number[];
  /** Translations by source markup. Other text is put in upper case. */
  translations?: Record<string, string>;
}

export async function readOfficeFile(bytes: Uint8Array | Promise<Uint8Array>): Promise<ReadFile> {
  const document = (await openOfficeDocument(nodeRuntime, await bytes)) as Required<OpenedDocument>;
  const { info } = document;
  const pages = await document.readPages([...info.pages.keys()], silentCallContext);
  const blocks = pages.flatMap((page) => page.blocks);
  return { document, info, pages, blocks, markups: blocks.map(formatMarkup) };
}

export async function readZipEntry(bytes: Uint8Array, name: string): Promise<string> {
  const entry = (await JSZip.loadAsync(bytes)).file(name);
  if (!entry) throw new Error(`The archive has no entry with name=${name}`);
  return entry.async('string');
}

function toUpperCase(markup: string): string {
  return markup.replace(/<[^>]*>|&\w+;|([^<&]+)/g, (match, text) => text?.toUpperCase() ?? match);
}

/** Translates `source`, and reads the result again. */
export async function translateOfficeFile(
  source: Uint8Array | Promise<Uint8Array>,
  {
    language = 'es',
    content = 'translated',
    pageIndexes,
    translations = {},
  }: TranslateOptions = {},
): Promise<TranslatedFile> {
  const { document, info, pages } = await readOfficeFile(source);
  const selectedPages = pages.filter(({ pageIndex }) => pageIndexes?.includes(pageIndex) ?? true);
  const translatedPages = translatePages(
    info,
    selectedPages,
    (markup) => translations[markup] ?? toUpperCase(markup),
  );
  const { bytes, report } = await document.writeTranslation(
    { pages: translatedPages, targetLanguage: language, content },
    silentCallContext,
  );
  const readPart = (partName: string): Promise<string> => readZipEntry(bytes, partName);
  return { ...(await readOfficeFile(bytes)), bytes, report, readPart };
}
