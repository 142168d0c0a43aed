import type { UseQueryResult } from '@tanstack/react-query';

import { AppError } from '../../../domain/errors';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { findPage } from '../../../storage/pageRepository';
import { findBlock, hasBlockTranslation } from '../../../storage/recognitionRepository';
import {
  pages,
  textBlocks,
  type BlockRecord,
  type PageRecord,
} from '../../../storage/schema/documents';
import { translatedBlocks } from '../../../storage/schema/translations';

export interface BlockOnPage {
  block: BlockRecord;
  page: PageRecord;
  isTranslated: boolean;
}

export function useBlockOnPage(blockId: string): UseQueryResult<BlockOnPage> {
  return useDatabaseQuery({
    key: ['blockOnPage', blockId],
    tables: [textBlocks, pages, translatedBlocks],
    async read(session) {
      const block = await findBlock(session, blockId);
      const page = block && (await findPage(session, block.pageId));
      if (!block || !page) throw new AppError('not_found', `No block has id=${blockId}`);
      return { block, page, isTranslated: await hasBlockTranslation(session, blockId) };
    },
  });
}
