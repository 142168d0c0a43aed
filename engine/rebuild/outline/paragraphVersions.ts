import type { BlockPair } from '../../../src/domain/blocks';
import { getFirstStrongDirection, getTranslationDirection } from '../../../src/domain/direction';
import type { Direction, LanguageCode } from '../../../src/domain/languages';
import { getDisplayText } from '../../office/text/textUnits';
import { createParagraph } from './createParagraph';
import type { OutlineParagraph } from './outline';

export interface PageBlock extends BlockPair {
  pageIndex: number;
}

/** The languages, and the directions that text without letters takes. */
export interface TextContext {
  sourceLanguage: LanguageCode | null;
  targetLanguage: LanguageCode | null;
  sourceDirection: Direction;
  targetDirection: Direction;
}

export function createSourceParagraph(
  { source, pageIndex }: PageBlock,
  context: TextContext,
): OutlineParagraph {
  return createParagraph(source, source, {
    pageIndex,
    direction: getFirstStrongDirection(source.text) ?? context.sourceDirection,
    language: context.sourceLanguage,
    isTranslation: false,
    isBelowSource: false,
  });
}

/** A block without a translation shows its source text. */
export function createTargetParagraph(
  block: PageBlock,
  context: TextContext,
  isBelowSource = false,
): OutlineParagraph {
  const { source, translation, pageIndex } = block;
  const { targetLanguage } = context;
  if (!translation || !targetLanguage) {
    const paragraph = createSourceParagraph(block, {
      ...context,
      sourceDirection: context.targetDirection,
    });
    return { ...paragraph, isTranslation: true };
  }
  return createParagraph(source, translation, {
    pageIndex,
    direction: getTranslationDirection(translation.text, targetLanguage),
    language: targetLanguage,
    isTranslation: true,
    isBelowSource,
  });
}

/** Returns the source, and below it the translation if its text differs. */
export function createStackedParagraphs(
  block: PageBlock,
  context: TextContext,
): OutlineParagraph[] {
  const { source, translation } = block;
  const paragraph = createSourceParagraph(block, context);
  if (!translation || getDisplayText(translation) === getDisplayText(source)) return [paragraph];
  return [paragraph, createTargetParagraph(block, context, true)];
}
