import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '../../../design/Toast';
import { useWorkflowContext } from '../../../shared/appContext';
import { correctBlock } from '../../../workflows/recognize/correctBlock';

/** Saves the text that it is called with as the block's text. */
export function useCorrection(blockId: string): UseMutationResult<void, unknown, string> {
  const context = useWorkflowContext();
  return useMutation({
    mutationFn: (text: string) => correctBlock(context, blockId, text),
    onError: showErrorToast,
  });
}
