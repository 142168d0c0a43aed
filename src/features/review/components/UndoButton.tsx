import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { IconButton } from '../../../design/IconButton';
import { showErrorToast } from '../../../design/Toast';
import { useReview } from '../reviewContext';

/** Appears once there is a change to revert. */
export function UndoButton({
  onShowBlock,
}: {
  onShowBlock(blockId: string): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { editor } = useReview();
  const { draft, revisions, activeBlockId, retranslatingBlockId, undoLastRevision } =
    useStore(editor);
  if (revisions.length === 0 && !draft) return null;

  async function undoAndShowBlock(): Promise<void> {
    const blockId = await undoLastRevision();
    if (blockId && blockId !== activeBlockId) onShowBlock(blockId);
  }

  return (
    <IconButton
      icon="undo"
      label={t('common.undo')}
      disabled={retranslatingBlockId !== null}
      onPress={() => undoAndShowBlock().catch(showErrorToast)}
    />
  );
}
