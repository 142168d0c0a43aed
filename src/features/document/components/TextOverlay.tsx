import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER_COLORS } from '../../../design/colors';
import { RichTextView } from '../../../design/RichTextView';
import { Touchable } from '../../../design/Touchable';
import type { Block, BlockLine } from '../../../domain/blocks';
import { getFirstStrongDirection } from '../../../domain/direction';
import { getBoxHeight, getBoxWidth, padBox, type Size } from '../../../domain/geometry';
import { getBoxStyle, PageBox } from '../../../shared/PageBox';
import type { StoredPair } from '../pageView';

/** The average advance of a character in the interface's fonts, in ems. */
const CHARACTER_WIDTH_EMS = 0.5;
/** A short word can be much wider than the average predicts. */
const WIDTH_ALLOWANCE_EMS = 0.6;
const LINE_HEIGHT_EMS = 1.35;
const BOX_PADDING_POINTS = 2;

interface OverlayProps {
  pageSize: Size;
  /** Dp for each point of the page. */
  scale: number;
}

function OverlayLine({
  block,
  line,
  pageSize,
  scale,
}: OverlayProps & { block: Block; line: BlockLine }): ReactElement {
  const start = line.words[0]?.start ?? 0;
  const text = block.text.slice(start, line.words.at(-1)?.end);
  const height = getBoxHeight(line.bbox) * scale;
  const fittingSize =
    (getBoxWidth(line.bbox) * scale) / (text.length * CHARACTER_WIDTH_EMS + WIDTH_ALLOWANCE_EMS);
  const fontSize = Math.max(1, Math.min(height, fittingSize));
  const highlights = line.words
    .filter(({ isUncertain }) => isUncertain)
    .map((word) => ({ start: word.start - start, end: word.end - start, style: styles.uncertain }));
  const direction = getFirstStrongDirection(block.text) ?? 'ltr';
  return (
    <PageBox
      box={padBox(line.bbox, BOX_PADDING_POINTS)}
      pageSize={pageSize}
      // `Text` aligns for a mirrored interface, which is the wrong side inside a `PhysicalLayer`.
      style={[styles.line, { alignItems: direction === 'rtl' ? 'flex-end' : 'flex-start' }]}
    >
      <RichTextView
        richText={{ text, codes: [] }}
        direction={direction}
        highlights={highlights}
        numberOfLines={1}
        ellipsizeMode="clip"
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT_EMS }]}
      />
    </PageBox>
  );
}

interface TextOverlayProps extends OverlayProps {
  pairs: StoredPair[];
  onSelectBlock(pair: StoredPair): void;
}

/** Draws the recognized text over the page. Pressing a block opens it. */
export function TextOverlay({ pairs, onSelectBlock, ...overlay }: TextOverlayProps): ReactElement {
  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {pairs
          .filter(({ source }) => source.geometry?.angle === 0)
          .map(({ source }) =>
            source.geometry?.lines.map((line, index) => (
              <OverlayLine key={`${source.id}-${index}`} block={source} line={line} {...overlay} />
            )),
          )}
      </View>
      {pairs.map(
        (pair) =>
          pair.source.bbox && (
            <Touchable
              key={pair.source.id}
              label={pair.source.text}
              feedback="dim"
              hitSlop={4}
              style={[
                getBoxStyle(padBox(pair.source.bbox, BOX_PADDING_POINTS), overlay.pageSize),
                styles.block,
              ]}
              onPress={() => onSelectBlock(pair)}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', backgroundColor: PAPER_COLORS.page },
  text: { color: PAPER_COLORS.heading, letterSpacing: 0 },
  uncertain: { backgroundColor: PAPER_COLORS.highlight, color: PAPER_COLORS.ink },
  block: { borderRadius: 2, backgroundColor: PAPER_COLORS.selection },
});
