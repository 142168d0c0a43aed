import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../../design/Card';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { sumWidths } from '../../../domain/columnWidths';
import { useReview } from '../reviewContext';
import type { ReviewBlock, TableRow } from '../reviewItems';
import { BlockText } from './BlockText';
import { EditTarget } from './EditTarget';

/** The list's gutters and the card's borders. */
const HORIZONTAL_INSET = 2 * (SPACING.lg + 1);

function CellBlock({
  block,
  isMirrored,
}: {
  block: ReviewBlock;
  isMirrored: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mode, editor } = useReview();
  const isActive = useStore(editor, (state) => state.activeBlockId === block.source.id);
  const isChanged = block.translation !== null && block.translation.text !== block.source.text;
  const side = mode === 'original' ? 'original' : 'translated';
  const isMarked = block.isUntranslated && mode !== 'original';
  return (
    <EditTarget
      block={block}
      style={[styles.block, isActive && styles.activeBlock, isMirrored && styles.mirrored]}
    >
      {mode === 'bilingual' && isChanged && (
        <BlockText block={block} side="original" container="cell" isMuted />
      )}
      <BlockText block={block} side={side} container="cell" isMuted={isMarked} />
      {isMarked && (
        <Text variant="badge" color="secondary">
          {t('review.notTranslated')}
        </Text>
      )}
    </EditTarget>
  );
}

/** The columns are in the order that Export gives them: that of the language on screen. */
export function TableCard({
  rows,
  columnWidths,
}: {
  rows: TableRow[];
  columnWidths: number[];
}): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const { mode, directions } = useReview();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // Mirroring the scroll view, and each text back, makes it start at the table's first column.
  const isMirrored =
    directions[mode === 'translated' ? 'translated' : 'original'] !== theme.direction;
  const availableWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
  // A table that needs more than the screen's width scrolls sideways.
  const scale = Math.max(fontScale, availableWidth / sumWidths(columnWidths));

  function getCellWidth({ cells }: TableRow, cellIndex: number): number {
    const start = cells
      .slice(0, cellIndex)
      .reduce((count, { columnSpan }) => count + columnSpan, 0);
    return scale * sumWidths(columnWidths.slice(start, start + cells[cellIndex].columnSpan));
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={isMirrored && styles.mirrored}
      >
        <View style={styles.grid}>
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} style={[styles.row, row.isFirstRow && styles.firstRow]}>
              {row.cells.map(({ pairs }, cellIndex) => (
                <View
                  key={cellIndex}
                  style={[styles.cell, { width: getCellWidth(row, cellIndex) }]}
                >
                  {pairs.map((block) => (
                    <CellBlock key={block.source.id} block={block} isMirrored={isMirrored} />
                  ))}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  // The card's border takes the place of the outer cell borders.
  grid: { marginTop: -1, marginStart: -1 },
  row: { flexDirection: 'row' },
  mirrored: { transform: [{ scaleX: -1 }] },
  firstRow: { backgroundColor: colors.input },
  cell: { borderTopWidth: 1, borderStartWidth: 1, borderColor: colors.border },
  block: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.sm,
  },
  activeBlock: { backgroundColor: colors.accent.tint },
}));
