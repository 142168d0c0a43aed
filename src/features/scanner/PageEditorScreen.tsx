import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Button } from '../../design/Button';
import { SCANNER_COLORS } from '../../design/colors';
import { ConfirmSheet } from '../../design/ConfirmSheet';
import { IconButton } from '../../design/IconButton';
import { ScreenHeader, useGoBack } from '../../design/Screen';
import { SegmentedControl } from '../../design/SegmentedControl';
import { showErrorToast } from '../../design/Toast';
import { RADIUS, SPACING } from '../../design/tokens';
import type { PageFilter } from '../../domain/documents';
import { useWorkflowContext } from '../../shared/appContext';
import { useFileUri } from '../../shared/useImageUri';
import type { PageRecord } from '../../storage/schema/documents';
import { rotatePageClockwise, setPagesFilter } from '../../workflows/scan/editPages';
import { deleteScanPages, moveScanPage } from '../../workflows/scan/scanPages';
import { isAwaitingCrop } from '../../workflows/scan/scanRecords';
import { ActionTile } from './ActionTile';
import { FittedBox } from '../../design/FittedBox';
import { PageMenuSheet } from './PageMenuSheet';
import { PagePlaceholder } from './PagePlaceholder';
import { PageStrip } from './PageStrip';
import { ScannerSurface } from './ScannerSurface';
import { useScanPages } from './useScanPages';

const FILTERS: PageFilter[] = ['color', 'gray', 'blackAndWhite'];

function PagePreview({ page, isBusy }: { page: PageRecord; isBusy: boolean }): ReactElement {
  const { t } = useTranslation();
  const uri = useFileUri(page.imagePath);
  const label = t('common.pageNumber', { number: page.index + 1 });
  return (
    <FittedBox aspectRatio={page.width / page.height} style={styles.preview}>
      {() => (
        <View role="img" aria-label={label} aria-busy={isBusy} style={styles.page}>
          {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
          {isBusy && (
            <View style={styles.busy}>
              <ActivityIndicator aria-hidden color={SCANNER_COLORS.text} />
            </View>
          )}
        </View>
      )}
    </FittedBox>
  );
}

function PageEditor({ page, pages }: { page: PageRecord; pages: PageRecord[] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const context = useWorkflowContext();
  const [openSheet, setOpenSheet] = useState<'move' | 'delete' | null>(null);
  const editMutation = useMutation({
    mutationFn: (edit: () => Promise<void>) => edit(),
    onError: showErrorToast,
  });
  const filterMutation = useMutation({
    mutationFn: ({ pageIds, filter }: { pageIds: string[]; filter: PageFilter }) =>
      setPagesFilter(context, pageIds, filter),
    onError: showErrorToast,
  });
  const { documentId } = page;
  const pendingFilter =
    filterMutation.isPending && filterMutation.variables.pageIds.includes(page.id)
      ? filterMutation.variables.filter
      : null;
  const filter = pendingFilter ?? page.filter;
  const isApplyingToAll = filterMutation.isPending && filterMutation.variables.pageIds.length > 1;
  const isBusy = editMutation.isPending || filter !== page.filter || isAwaitingCrop(page);

  async function deletePage(): Promise<void> {
    const neighbor = pages[page.index + 1] ?? pages[page.index - 1];
    if (neighbor) router.setParams({ pageId: neighbor.id });
    else goBack();
    await deleteScanPages(context, documentId, [page.id]);
  }

  return (
    <>
      <ScreenHeader title={t('scanner.pageOf', { number: page.index + 1, total: pages.length })}>
        {pages.length > 1 && (
          <IconButton
            icon="reorder"
            label={t('scanner.movePage')}
            onPress={() => setOpenSheet('move')}
          />
        )}
        <Button label={t('common.done')} size="small" style={styles.done} onPress={goBack} />
      </ScreenHeader>
      <View style={styles.previewArea}>
        <PagePreview page={page} isBusy={isBusy} />
        {pages.some((other) => other.id !== page.id && other.filter !== filter) && (
          <Button
            label={t('scanner.applyToAll')}
            icon="merge"
            size="small"
            variant="tinted"
            isLoading={isApplyingToAll}
            style={styles.applyToAll}
            onPress={() => filterMutation.mutate({ pageIds: pages.map(({ id }) => id), filter })}
          />
        )}
      </View>
      <PageStrip
        pages={pages}
        selectedPage={page}
        onSelect={({ id }) => router.setParams({ pageId: id })}
      />
      <View style={styles.controls}>
        <SegmentedControl
          label={t('scanner.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`scanner.${value}`) }))}
          value={filter}
          onChange={(value) => filterMutation.mutate({ pageIds: [page.id], filter: value })}
        />
        <View style={styles.tiles}>
          <ActionTile
            icon="crop"
            label={t('scanner.crop')}
            disabled={isAwaitingCrop(page)}
            onPress={() =>
              router.navigate({ pathname: '/scan/crop', params: { documentId, pageId: page.id } })
            }
          />
          <ActionTile
            icon="rotate"
            label={t('scanner.rotate')}
            onPress={() => editMutation.mutate(() => rotatePageClockwise(context, page.id))}
          />
          <ActionTile
            icon="camera"
            label={t('scanner.retake')}
            onPress={() =>
              router.dismissTo({ pathname: '/scan', params: { documentId, retakePageId: page.id } })
            }
          />
          <ActionTile
            icon="delete"
            label={t('common.delete')}
            onPress={() => setOpenSheet('delete')}
          />
        </View>
      </View>
      <PageMenuSheet
        isVisible={openSheet === 'move'}
        pageIndex={page.index}
        pageCount={pages.length}
        onMove={(targetIndex) =>
          editMutation.mutate(() => moveScanPage(context, page, targetIndex))
        }
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        isDestructive
        title={t('scanner.deleteTitle', { number: page.index + 1 })}
        message={t('scanner.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => editMutation.mutate(deletePage)}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

export function PageEditorScreen(): ReactElement {
  const { documentId, pageId } = useLocalSearchParams<{ documentId: string; pageId: string }>();
  const { data: pages = [], isPending, error } = useScanPages(documentId);
  const page = pages.find(({ id }) => id === pageId);
  return (
    <ScannerSurface>
      {page ? (
        <PageEditor page={page} pages={pages} />
      ) : (
        <PagePlaceholder isLoading={isPending} error={error} />
      )}
    </ScannerSurface>
  );
}

const styles = StyleSheet.create({
  done: { alignSelf: 'center', minWidth: 72, marginStart: SPACING.xs },
  previewArea: { flex: 1 },
  preview: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    backgroundColor: SCANNER_COLORS.surface,
  },
  busy: { padding: SPACING.lg, borderRadius: RADIUS.lg, backgroundColor: SCANNER_COLORS.scrim },
  applyToAll: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
