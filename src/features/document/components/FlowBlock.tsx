import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAPER_COLORS } from '../../../design/colors';
import { RichTextView } from '../../../design/RichTextView';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import type { TextVariant } from '../../../design/typography';
import type { Block } from '../../../domain/blocks';
import { getFirstStrongDirection, getTranslationDirection } from '../../../domain/direction';
import type { Direction } from '../../../domain/languages';
import type { RichText } from '../../../domain/richText';
import type { DocumentMatch } from '../../../storage/documentSearchRepository';
import type { PageViewProps, StoredPair } from '../pageView';

function getVariant({ kind, style }: Block): TextVariant {
  if (kind === 'heading') return (style.headingLevel ?? 1) === 1 ? 'headline' : 'title';
  if (kind === 'header' || kind === 'footer') return 'footnote';
  return kind === 'table_cell' ? 'caption' : 'body';
}

interface FlowBlockProps {
  pair: StoredPair;
  view: PageViewProps;
  /** For text without letters. */
  pageDirection: Direction;
}

export function FlowBlock({ pair, view, pageDirection }: FlowBlockProps): ReactElement {
  const { direction: interfaceDirection } = useTheme();
  const { source, translation } = pair;
  const { alignment, bold, listMarker, listLevel = 0 } = source.style;
  const showsTranslation = view.mode !== 'original' && translation !== null;
  const showsOriginal = view.mode === 'bilingual' || !showsTranslation;

  function renderText(
    richText: RichText,
    direction: Direction,
    side: DocumentMatch['side'],
  ): ReactElement {
    const isMuted =
      source.kind === 'header' ||
      source.kind === 'footer' ||
      (side === 'original' && showsTranslation);
    const textProps = {
      variant: getVariant(source),
      color: isMuted ? 'secondary' : 'primary',
      weight: bold ? 'bold' : undefined,
      direction,
    } as const;
    const highlights = view.matches
      .filter((match) => match.blockId === source.id && match.side === side)
      .map((match) => ({
        ...match,
        style: match === view.activeMatch ? styles.activeMatch : styles.match,
      }));
    return (
      <View style={direction === interfaceDirection ? styles.row : styles.reversedRow}>
        {listMarker ? (
          <Text
            {...textProps}
            align="end"
            style={{ minWidth: SPACING.md + SPACING.lg * listLevel }}
          >
            {listMarker}
          </Text>
        ) : null}
        <RichTextView
          {...textProps}
          richText={richText}
          highlights={highlights}
          align={alignment === 'justify' ? 'start' : alignment}
          style={styles.text}
        />
      </View>
    );
  }

  return (
    <Touchable
      label={showsTranslation ? translation.text : source.text}
      feedback="dim"
      onPress={() => view.onSelectBlock(pair)}
    >
      {showsOriginal &&
        renderText(source, getFirstStrongDirection(source.text) ?? pageDirection, 'original')}
      {showsTranslation &&
        view.translation &&
        renderText(
          translation,
          getTranslationDirection(translation.text, view.translation.targetLang),
          'translated',
        )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  reversedRow: { flexDirection: 'row-reverse', gap: SPACING.sm },
  text: { flex: 1, minWidth: 0 },
  match: { backgroundColor: PAPER_COLORS.marker, color: PAPER_COLORS.ink },
  activeMatch: { backgroundColor: PAPER_COLORS.activeMarker, color: PAPER_COLORS.ink },
});
