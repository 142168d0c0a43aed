import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { PAPER_COLORS } from '../../../design/colors';
import { IconButton } from '../../../design/IconButton';
import { Screen, ScreenContent, ScreenHeader } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { SegmentedControl } from '../../../design/SegmentedControl';
import { EmptyState } from '../../../design/States';
import { Text } from '../../../design/Text';
import { showErrorToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import type { Size } from '../../../domain/geometry';
import { formatDate } from '../../../i18n/format';
import type { ExternalFile } from '../../../services/deviceServices';
import { useServices, useWorkflowContext } from '../../../shared/appContext';
import { useFileUri } from '../../../shared/useImageUri';
import {
  describeImagePage,
  saveImagesAsPdf,
  stageImage,
  type PaperOptions,
  type StagedImage,
} from '../../../workflows/pdfTools/imagesToPdf';
import type { CellContent } from '../components/GridCell';
import { ReorderGrid } from '../components/ReorderGrid';
import { SaveBar } from '../components/SaveBar';
import { SelectionToolbar } from '../components/SelectionToolbar';
import { useArrangement } from '../hooks/useArrangement';

type ImageItem = StagedImage & { id: string };

const PAPER_SIZES = ['a4', 'letter', 'image'] as const;
const MARGIN_SIZES = ['none', 'narrow', 'wide'] as const;

function ImagePage({
  path,
  size,
  margin,
}: {
  path: string;
  size: Size;
  margin: number;
}): ReactElement {
  const uri = useFileUri(path);
  return (
    <View aria-hidden style={[styles.paper, size, { padding: margin }]}>
      {uri && <Image source={{ uri }} resizeMode="contain" style={styles.image} />}
    </View>
  );
}

function PaperPicker({
  options,
  onChange,
}: {
  options: PaperOptions;
  onChange(options: PaperOptions): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('tools.paperSize')}>
        <SegmentedControl
          label={t('tools.paperSize')}
          options={PAPER_SIZES.map((value) => ({ value, label: t(`tools.${value}Paper`) }))}
          value={options.paperSize}
          onChange={(paperSize) => onChange({ ...options, paperSize })}
        />
      </Section>
      <Section title={t('tools.margins')}>
        <SegmentedControl
          label={t('tools.margins')}
          options={MARGIN_SIZES.map((value) => ({ value, label: t(`tools.${value}Margin`) }))}
          value={options.marginSize}
          onChange={(marginSize) => onChange({ ...options, marginSize })}
        />
      </Section>
    </>
  );
}

export function ImagesToPdfTool(): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const { filePicker } = useServices();
  const arrangement = useArrangement<ImageItem>(() => []);
  const { items } = arrangement;
  const [options, setOptions] = useState<PaperOptions>({ paperSize: 'a4', marginSize: 'narrow' });
  const [defaultTitle] = useState(() =>
    t('tools.imagesTitle', { date: formatDate(new Date().toISOString()) }),
  );

  const addMutation = useMutation({
    async mutationFn(pickFiles: () => Promise<ExternalFile[]>) {
      for (const file of await pickFiles()) {
        // One unreadable file does not keep the others out.
        const image = await stageImage(context, file).catch(showErrorToast);
        file.release();
        if (image) arrangement.changeItems((current) => [...current, { ...image, id: image.path }]);
      }
    },
    onError: showErrorToast,
  });
  const photosButton = {
    icon: 'photos',
    isLoading: addMutation.isPending,
    onPress: () => addMutation.mutate(filePicker.pickPhotos),
  } as const;

  function describeImage(image: ImageItem, index: number): CellContent {
    const page = describeImagePage(image, options);
    return {
      number: index + 1,
      label: t('common.pageNumber', { number: index + 1 }),
      pageSize: page,
      renderPage: (size) => (
        <ImagePage
          path={image.thumbnailPath}
          size={size}
          margin={(page.margin * size.width) / page.width}
        />
      ),
    };
  }

  return (
    <Screen>
      <ScreenHeader title={t('tools.imagesToPdf')}>
        {arrangement.canUndo && (
          <IconButton icon="undo" label={t('common.undo')} onPress={arrangement.undo} />
        )}
      </ScreenHeader>
      {items.length === 0 ? (
        <ScreenContent>
          <EmptyState
            icon="photos"
            title={t('tools.noImagesTitle')}
            message={t('tools.noImagesMessage')}
          >
            <Button {...photosButton} label={t('tools.choosePhotos')} />
            <Button
              label={t('tools.chooseFiles')}
              icon="folder"
              variant="secondary"
              disabled={addMutation.isPending}
              onPress={() => addMutation.mutate(filePicker.pickFiles)}
            />
          </EmptyState>
        </ScreenContent>
      ) : (
        <>
          <ReorderGrid
            arrangement={arrangement}
            describeItem={describeImage}
            header={
              <View style={styles.header}>
                <PaperPicker options={options} onChange={setOptions} />
                <View style={styles.addRow}>
                  <Text variant="caption" color="secondary" style={styles.hint}>
                    {t('tools.reorderHint')}
                  </Text>
                  <IconButton
                    icon="folder"
                    label={t('tools.chooseFiles')}
                    disabled={addMutation.isPending}
                    onPress={() => addMutation.mutate(filePicker.pickFiles)}
                  />
                  <Button {...photosButton} label={t('common.add')} variant="tinted" size="small" />
                </View>
              </View>
            }
          />
          <SaveBar
            label={t('tools.createPdf')}
            disabled={addMutation.isPending}
            sources={[]}
            defaultTitle={defaultTitle}
            hasChanges
            save={({ title }) => saveImagesAsPdf(context, items, { ...options, title })}
          >
            {arrangement.selectedIds.size > 0 && (
              <SelectionToolbar arrangement={arrangement} canDeleteAll />
            )}
          </SaveBar>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  addRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  hint: { flex: 1, paddingStart: SPACING.xs },
  paper: { backgroundColor: PAPER_COLORS.page },
  image: { flex: 1 },
});
