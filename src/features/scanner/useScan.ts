import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../design/Screen';
import { showErrorToast } from '../../design/Toast';
import { formatDate } from '../../i18n/format';
import { useServices, useWorkflowContext } from '../../shared/appContext';
import type { PageRecord } from '../../storage/schema/documents';
import { cropNewPages } from '../../workflows/scan/editPages';
import { finishScan } from '../../workflows/scan/finishScan';
import { addScanPage, deleteScanPages } from '../../workflows/scan/scanPages';
import { useScanPages } from './useScanPages';

export interface Scan {
  documentId: string;
  pages: PageRecord[];
  /** The pages that were added since the scanner opened, retakes aside. */
  newPages: PageRecord[];
  /** The page that the next photo replaces. */
  retakenPage: PageRecord | undefined;
  isAdding: boolean;
  isFinishing: boolean;
  addPhoto(takePhoto: () => Promise<Uint8Array>): void;
  addLibraryPhotos(): void;
  cancelRetake(): void;
  /** Starts OCR and opens the document. */
  finishAndOpen(): void;
  /** Starts OCR, and calls `leave` even if that fails. */
  finishAndLeave(leave: () => void): void;
  discardNewPages(): void;
}

export function useScan(): Scan {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const context = useWorkflowContext();
  const { filePicker } = useServices();
  const parameters = useLocalSearchParams<{ documentId?: string; retakePageId?: string }>();
  const [newDocumentId] = useState(() => context.createId());
  const documentId = parameters.documentId ?? newDocumentId;
  const pages = useScanPages(documentId).data ?? [];
  const [newPageIds, setNewPageIds] = useState<string[]>([]);
  const retakenPage = pages.find((page) => page.id === parameters.retakePageId);

  // However the scanner is left, its pages are kept and read.
  useEffect(() => {
    cropNewPages(context, documentId).catch(showErrorToast);
    return () => void finishScan(context, documentId).catch(showErrorToast);
  }, [context, documentId]);

  async function storePhoto(photoBytes: Uint8Array, replacedPageId?: string): Promise<void> {
    const defaultTitle = t('scanner.defaultTitle', { date: formatDate(new Date().toISOString()) });
    const id = await addScanPage(context, { documentId, defaultTitle, photoBytes, replacedPageId });
    setNewPageIds((ids) => (!replacedPageId || ids.includes(replacedPageId) ? [...ids, id] : ids));
    cropNewPages(context, documentId).catch(showErrorToast);
  }

  async function storeLibraryPhotos(): Promise<void> {
    const files = await filePicker.pickPhotos();
    try {
      for (const [index, file] of files.entries()) {
        await storePhoto(await file.readBytes(), index === 0 ? retakenPage?.id : undefined);
      }
    } finally {
      for (const file of files) file.release();
    }
  }

  const addMutation = useMutation({
    mutationFn: (store: () => Promise<void>) => store(),
    onError: showErrorToast,
  });
  const finishMutation = useMutation({
    mutationFn: () => finishScan(context, documentId),
    onError: showErrorToast,
  });
  const discardMutation = useMutation({
    mutationFn: () => deleteScanPages(context, documentId, newPageIds),
    onError: showErrorToast,
  });

  return {
    documentId,
    pages,
    newPages: pages.filter((page) => newPageIds.includes(page.id)),
    retakenPage,
    isAdding: addMutation.isPending,
    isFinishing: [finishMutation, discardMutation].some(
      ({ isPending, isSuccess }) => isPending || isSuccess,
    ),
    addPhoto: (takePhoto) =>
      addMutation.mutate(async () => storePhoto(await takePhoto(), retakenPage?.id)),
    addLibraryPhotos: () => addMutation.mutate(storeLibraryPhotos),
    cancelRetake: () => router.setParams({ retakePageId: '' }),
    finishAndOpen: () =>
      finishMutation.mutate(undefined, {
        onSuccess: () => router.dismissTo(`/documents/${documentId}`),
      }),
    finishAndLeave: (leave) => finishMutation.mutate(undefined, { onSettled: leave }),
    discardNewPages: () => discardMutation.mutate(undefined, { onSuccess: goBack }),
  };
}
