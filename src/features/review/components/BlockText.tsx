import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER_COLORS } from '../../../design/colors';
import { RichTextView, type TextHighlight } from '../../../design/RichTextView';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import type { TextVariant } from '../../../design/typography';
import type { BlockKind } from '../../../domain/blocks';
import { getFirstStrongDirection, getTranslationDirection } from '../../../domain/direction';
import { getWarningRange } from '../../../domain/warningResolution';
import { useReview, type BlockSide, type Review } from '../reviewContext';
import type { ReviewBlock } from '../reviewItems';

function listHighlights(
  { source, translation }: ReviewBlock,
  side: BlockSide,
  { mode, matches = [], activeMatch }: Review,
): TextHighlight[] {
  const warnings = mode === 'original' ? [] : (translation?.warnings ?? []);
  const valueHighlights = warnings
    .flatMap((warning) => getWarningRange(warning, side === 'original' ? 'source' : 'target') ?? [])
    .map((range) => ({ ...range, style: styles.marker }));
  const matchHighlights = matches
    .filter((match) => match.blockId === source.id && match.side === side)
    .map((match) => ({
      ...match,
      style: match === activeMatch ? styles.activeMarker : styles.marker,
    }));
  return [...valueHighlights, ...matchHighlights];
}

interface BlockTextProps {
  block: ReviewBlock;
  /** A block without a translation shows its source on either side. */
  side: BlockSide;
  isMuted?: boolean;
  /** `page` is the full width of the list. */
  container: 'page' | 'column' | 'cell';
}

function getVariant(kind: BlockKind, container: BlockTextProps['container']): TextVariant {
  if (container === 'cell' || kind === 'header' || kind === 'footer') return 'caption';
  if (container === 'column') return 'column';
  return kind === 'heading' ? 'title' : 'body';
}

export function BlockText({ block, side, isMuted, container }: BlockTextProps): ReactElement {
  const review = useReview();
  const theme = useTheme();
  const { source } = block;
  const translation = side === 'translated' ? block.translation : null;
  const direction = translation
    ? getTranslationDirection(translation.text, review.translation.targetLang)
    : (getFirstStrongDirection(source.text) ?? review.directions[side]);

  const textProps = {
    variant: getVariant(source.kind, container),
    color: isMuted ? 'secondary' : 'primary',
    weight: source.kind === 'heading' || source.style.bold ? 'bold' : undefined,
    direction,
  } as const;
  return (
    <View style={direction === theme.direction ? styles.row : styles.reversedRow}>
      {source.style.listMarker ? <Text {...textProps}>{source.style.listMarker}</Text> : null}
      <RichTextView
        {...textProps}
        richText={translation ?? source}
        highlights={listHighlights(block, translation ? 'translated' : 'original', review)}
        style={styles.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  reversedRow: { flexDirection: 'row-reverse', gap: SPACING.xs },
  text: { flex: 1, minWidth: 0 },
  marker: { backgroundColor: PAPER_COLORS.marker, color: PAPER_COLORS.ink, borderRadius: 4 },
  activeMarker: {
    backgroundColor: PAPER_COLORS.activeMarker,
    color: PAPER_COLORS.ink,
    borderRadius: 4,
  },
});
