import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBoxWidth, mergeBoxes, type Box } from '../../../domain/geometry';
import { getRangeBoxes } from '../../../domain/rangeBoxes';
import type { TextRange } from '../../../domain/search';
import { PageCrop } from '../../../shared/PageCrop';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { findPage } from '../../../storage/pageRepository';
import { findBlock } from '../../../storage/recognitionRepository';
import { pages, textBlocks } from '../../../storage/schema/documents';

/** The crop shows about this much of the line around the value. */
const CROP_WIDTH_POINTS = 210;
const MAX_CROP_HEIGHT = 120;

/** Widens `valueBox` along its line, staying inside `blockBox` as far as it can. */
function addLineContext(valueBox: Box, blockBox: Box): Box {
  const [left, top, right, bottom] = valueBox;
  const width = Math.max(CROP_WIDTH_POINTS, getBoxWidth(valueBox));
  const centeredLeft = (left + right - width) / 2;
  const cropLeft = Math.max(blockBox[0], Math.min(centeredLeft, blockBox[2] - width));
  return [cropLeft, top, cropLeft + width, bottom];
}

interface WarningCropProps {
  blockId: string;
  /** The value in the source text. Without it, the whole block is shown. */
  range: TextRange | null;
}

export function WarningCrop({ blockId, range }: WarningCropProps): ReactElement | null {
  const { t } = useTranslation();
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
    <PageCrop
      page={data.page}
      box={addLineContext(valueBox, data.block.bbox)}
      highlightBox={valueBoxes[0]}
      label={t('review.originalCrop')}
      maxHeight={MAX_CROP_HEIGHT}
    />
  );
}
