import {
  LevelFormat,
  LineRuleType,
  type INumberingOptions,
  type IParagraphStyleOptions,
  type IStylesOptions,
} from 'docx';

import type { LanguageCode } from '../../../src/domain/languages';
import { chooseScriptFont } from '../../office/text/officeLanguages';
import type { ListDefinition } from '../listNumbering';
import * as style from '../pageStyle';
import { toHalfPoints, toTwips } from '../pageStyle';

export const TABLE_TEXT_STYLE = 'TableText';
export const MARGIN_TEXT_STYLE = 'MarginText';

const SINGLE_LINE_SPACING = 240;
const LINE_SPACING = Math.round(1.1 * SINGLE_LINE_SPACING);

function createHeadingStyle(level: number): Pick<IParagraphStyleOptions, 'run' | 'paragraph'> {
  return {
    run: { size: toHalfPoints(style.HEADING_FONT_SIZES[level - 1]), bold: true },
    paragraph: {
      keepNext: true,
      outlineLevel: level - 1,
      spacing: { before: toTwips(style.HEADING_SPACING), after: toTwips(style.PARAGRAPH_SPACING) },
    },
  };
}

/** `languages` are those of the text. The first that needs another font decides it. */
export function createStyles(languages: LanguageCode[]): IStylesOptions {
  const scriptFont =
    languages.map((language) => chooseScriptFont(language)).find(Boolean) ?? style.FONT_NAME;
  const font = {
    ascii: style.FONT_NAME,
    hAnsi: style.FONT_NAME,
    cs: scriptFont,
    eastAsia: scriptFont,
  };
  const noSpacing = {
    spacing: { after: 0, line: SINGLE_LINE_SPACING, lineRule: LineRuleType.AUTO },
  };
  return {
    default: {
      document: {
        run: { font, size: toHalfPoints(style.BODY_FONT_SIZE), color: style.COLORS.text },
        paragraph: {
          spacing: {
            after: toTwips(style.PARAGRAPH_SPACING),
            line: LINE_SPACING,
            lineRule: LineRuleType.AUTO,
          },
        },
      },
      heading1: createHeadingStyle(1),
      heading2: createHeadingStyle(2),
      heading3: createHeadingStyle(3),
      heading4: createHeadingStyle(4),
      heading5: createHeadingStyle(5),
      heading6: createHeadingStyle(6),
      listParagraph: { paragraph: { spacing: { after: toTwips(style.LIST_ITEM_SPACING) } } },
    },
    paragraphStyles: [
      { id: 'Normal', name: 'Normal', quickFormat: true },
      {
        id: TABLE_TEXT_STYLE,
        name: 'Table Text',
        basedOn: 'Normal',
        run: { size: toHalfPoints(style.TABLE_FONT_SIZE) },
        paragraph: noSpacing,
      },
      {
        id: MARGIN_TEXT_STYLE,
        name: 'Header and Footer',
        basedOn: 'Normal',
        run: { size: toHalfPoints(style.MARGIN_FONT_SIZE), color: style.COLORS.secondaryText },
        paragraph: noSpacing,
      },
    ],
  };
}

/** The library replaces this name, in braces, wherever it occurs in the document's XML. */
export function getListReference({ id }: ListDefinition): string {
  return `twinleaf-numbering-${id}`;
}

export function createNumbering(definitions: ListDefinition[]): INumberingOptions {
  const config = definitions.map((definition) => {
    const { prefix, start, suffix } = definition;
    const levels = Array.from({ length: definition.level + 1 }, (_, level) => ({
      level,
      format: start === null ? LevelFormat.BULLET : LevelFormat.DECIMAL,
      text: start === null ? prefix : `${prefix}%${level + 1}${suffix}`,
      start: start ?? 1,
    }));
    return { reference: getListReference(definition), levels };
  });
  return { config };
}
