import type { ReactElement } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';

import { findIsolatedRanges } from '../domain/bidiIsolation';
import type { Direction } from '../domain/languages';
import type { InlineStyle, RichText } from '../domain/richText';
import type { TextRange } from '../domain/search';
import { DIRECTION_MARKS, Text, type TextProps } from './Text';
import { getFontStyle } from './typography';

const ISOLATE_STARTS: Record<Direction, string> = { ltr: '\u2066', rtl: '\u2067' };
const ISOLATE_END = '\u2069';

export interface TextHighlight extends TextRange {
  style: TextStyle;
}

interface RichTextViewProps extends Omit<TextProps, 'children' | 'plainText'> {
  richText: RichText;
  direction: Direction;
  highlights?: TextHighlight[];
}

function getSpanStyle({ bold, italic, underline, linkUrl }: InlineStyle, text: string): TextStyle {
  return {
    ...(bold && { fontFamily: getFontStyle('body', text, 'bold').fontFamily }),
    ...(italic && { fontStyle: 'italic' }),
    ...((underline || linkUrl) && { textDecorationLine: 'underline' }),
  };
}

/** Shows a document's text with its formatting, its own direction and bidi isolation. */
export function RichTextView({
  richText: { text, codes },
  direction,
  highlights = [],
  ...props
}: RichTextViewProps): ReactElement {
  const isolates = findIsolatedRanges(text, direction);
  const spans = codes.map((code) => ({ ...code, style: getSpanStyle(code.style ?? {}, text) }));
  const styledRanges = [...spans, ...highlights];
  const boundaries = [
    0,
    text.length,
    ...[...styledRanges, ...isolates].flatMap(({ start, end }) => [start, end]),
  ];
  const offsets = [...new Set(boundaries)].sort((first, second) => first - second);

  const pieces = offsets.map((start, index) => {
    const openedIsolate = isolates.find((isolate) => isolate.start === start);
    const prefix = [
      isolates.some((isolate) => isolate.end === start) ? ISOLATE_END : '',
      ...codes.map((code) => (code.start === start ? (code.displayText ?? '') : '')),
      openedIsolate ? ISOLATE_STARTS[openedIsolate.direction] : '',
    ].join('');
    const piece = prefix + text.slice(start, offsets[index + 1] ?? start);
    const styles = styledRanges
      .filter((range) => range.start <= start && start < range.end)
      .map(({ style }) => style);
    if (styles.length === 0) return piece;
    return (
      <NativeText key={start} style={styles}>
        {piece}
      </NativeText>
    );
  });

  return (
    <Text direction={direction} plainText={text} {...props}>
      {DIRECTION_MARKS[direction]}
      {pieces}
    </Text>
  );
}
