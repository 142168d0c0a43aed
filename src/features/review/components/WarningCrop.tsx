import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAPER_COLORS } from '../../../design/colors';
import { Text } from '../../../design/Text';
import { createStyles } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import type { Block } from '../../../domain/blocks';
import { intersectsBox, mergeBoxes, type Box } from '../../../domain/geometry';
import { getRangeBoxes } from '../../../domain/rangeBoxes';
import type { TextRange } from '../../../domain/search';
import { PageCrop } from '../../../shared/PageCrop';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { findPage } from '../../../storage/pageRepository';
import { findBlock } from '../../../storage/recognitionRepository';
import { pages, textBlocks } from '../../../storage/schema/documents';

/** The crop shows the words within this distance of the value. */
const CONTEXT_POINTS = 72;
const MAX_CROP_HEIGHT = 120;

/** Widens `valueBox` over the whole words beside it on its line. */
function addLineContext(valueBox: Box, { geometry }: Block): Box {
  const [left, top, right, bottom] = valueBox;
  const centerY = (top + bottom) / 2;
  const neighborhood: Box = [
    left - CONTEXT_POINTS,
    centerY - 1,
    right + CONTEXT_POINTS,
    centerY + 1,
  ];
  const wordBoxes = (geometry?.lines ?? []).flatMap(({ words }) => words.map(({ bbox }) => bbox));
  return mergeBoxes([valueBox, ...wordBoxes.filter((box) => intersectsBox(box, neighborhood))]);
}

interface WarningCropProps {
  blockId: string;
  /** The value in the source text. Without it, the whole block is shown. */
  range: TextRange | null;
}

export function WarningCrop({ blockId, range }: WarningCropProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data } = useDatabaseQuery({
    key: ['warningCrop', blockId],
    tables: [textBlocks, pages],
    async read(session) {
      const block = await findBlock(session, blockId);
      return { block, page: block && (await findPage(session, block.pageId)) };
    },
  });
  if (!data?.block?.bbox || !data.page) return null;

  const valueBoxes = range ? getRangeBoxes(data.block, range) : [];
  const valueBox = range ? mergeBoxes(valueBoxes) : data.block.bbox;
  return (
    <View style={styles.frame}>
      <Text variant="footnote" aria-hidden style={styles.caption}>
        {t('review.originalCrop')}
      </Text>
      <PageCrop
        page={data.page}
        box={addLineContext(valueBox, data.block)}
        highlightBox={valueBoxes[0]}
        label={t('review.originalCrop')}
        maxHeight={MAX_CROP_HEIGHT}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    gap: 2,
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.warning.border,
    backgroundColor: PAPER_COLORS.page,
  },
  caption: { color: PAPER_COLORS.mutedInk },
}));
