import type { OpenedDocument } from '../../engine/document/openedDocument';
import { openTextDocument } from '../../engine/text/openTextDocument';
import type { Block } from '../../src/domain/blocks';
import type { ReadPage, SourceTranslation } from '../../src/domain/engine/documentApi';
import { formatMarkup, parseMarkup } from '../../src/domain/markup';
import { nodeRuntime, silentCallContext } from '../node/nodeRuntime';

type FileContent = string | Uint8Array;

export function openTextFile(content: FileContent, fileName = 'file'): Promise<OpenedDocument> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return openTextDocument(nodeRuntime, bytes, fileName);
}

function readPages(document: OpenedDocument): Promise<ReadPage[]> {
  return document.readPages!([...document.info.pages.keys()], silentCallContext);
}

export async function readTextPages(content: FileContent, fileName?: string): Promise<ReadPage[]> {
  return readPages(await openTextFile(content, fileName));
}

export async function readTextBlocks(content: FileContent, fileName?: string): Promise<Block[]> {
  return (await readTextPages(content, fileName)).flatMap((page) => page.blocks);
}

export async function readTextMarkups(content: FileContent, fileName?: string): Promise<string[]> {
  return (await readTextBlocks(content, fileName)).map(formatMarkup);
}

/** Returns the file with `translations`, which are keyed by source markup, written in place. */
export async function translateTextFile(
  content: FileContent,
  translations: Record<string, string>,
  options: Partial<Omit<SourceTranslation, 'pages'>> = {},
): Promise<string> {
  const document = await openTextFile(content);
  const markups = new Map(Object.entries(translations));
  const pages = (await readPages(document)).map((page) => ({
    ...page,
    ...document.info.pages[page.pageIndex],
    pairs: page.blocks.map((source) => {
      const markup = markups.get(formatMarkup(source));
      return { source, translation: markup ? parseMarkup(markup, source.codes) : null };
    }),
  }));
  const request = { pages, targetLanguage: 'es', content: 'translated', ...options } as const;
  const { bytes } = await document.writeTranslation!(request, silentCallContext);
  return new TextDecoder().decode(bytes);
}
