import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../../design/Button';
import { IconTile } from '../../../design/IconTile';
import { Notice } from '../../../design/Notice';
import { ActionBar, ScreenContent } from '../../../design/Screen';
import { Text } from '../../../design/Text';
import { showErrorToast, showSuccessToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import type { SourceKind } from '../../../domain/documents';
import { hasErrorCode } from '../../../domain/errors';
import { formatFileSize } from '../../../i18n/format';
import { useServices, useWorkflowContext } from '../../../shared/appContext';
import { getShareableFile, type ExportResult } from '../../../workflows/export/exportDocument';
import { isImageFormat, type ExportOptions } from '../../../workflows/export/exportPlan';
import { listExceptions, listKeptCells } from '../exportExceptions';
import { FORMAT_ICONS } from '../formatIcons';
import { ExceptionList } from './ExceptionList';
import { ExportCover } from './ExportCover';

type Destination = 'share' | 'files' | 'photos';

interface ExportedFilesProps {
  sourceKind: SourceKind;
  options: ExportOptions;
  result: ExportResult;
  onShare(): void;
  onOpenBlock(blockId: string): void;
}

/** The finished export, with a button for each destination. */
export function ExportedFiles({
  sourceKind,
  options,
  result,
  onShare,
  onOpenBlock,
}: ExportedFilesProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const { sharing, systemSettings } = useServices();
  const { files, baseName, report } = result;
  const isTranslatedWorkbook = sourceKind === 'xlsx' && options.content !== 'original';
  const exceptions = [
    ...listExceptions(report),
    ...(isTranslatedWorkbook ? listKeptCells(report) : []),
  ];
  const hasImages = isImageFormat(options.format);

  const delivery = useMutation({
    async mutationFn(destination: Destination) {
      if (destination === 'share') {
        onShare();
        return sharing.shareFile(await getShareableFile(context, result));
      }
      await (destination === 'files' ? sharing.saveToFiles(files) : sharing.saveToPhotos(files));
      showSuccessToast(t(destination === 'files' ? 'export.savedToFiles' : 'export.savedToPhotos'));
    },
    onError(error) {
      if (!hasErrorCode(error, 'permission_denied')) showErrorToast(error);
    },
  });

  function getButtonProps(
    destination: Destination,
  ): Pick<ButtonProps, 'disabled' | 'isLoading' | 'onPress'> {
    const isLoading = delivery.isPending && delivery.variables === destination;
    return {
      isLoading,
      disabled: delivery.isPending && !isLoading,
      onPress: () => delivery.mutate(destination),
    };
  }

  const isDenied = hasErrorCode(delivery.error, 'permission_denied');
  const kind = hasImages
    ? t('export.imageCount', { count: files.length })
    : t(`export.formats.${options.format}`);
  const size = formatFileSize(files.reduce((sum, file) => sum + file.sizeBytes, 0));
  return (
    <>
      <ScreenContent>
        <ExportCover
          sourceKind={sourceKind}
          options={options}
          size={exceptions.length > 0 ? 'small' : 'large'}
        >
          <IconTile icon={FORMAT_ICONS[options.format]} />
          <View style={styles.file}>
            <Text variant="strong" numberOfLines={2}>
              {files.length === 1 ? files[0].name : baseName}
            </Text>
            <Text variant="caption" color="secondary">
              {t('export.fileDetails', { kind, size })}
            </Text>
          </View>
        </ExportCover>
        {isDenied && (
          <Notice tone="warning" message={t('export.photosDenied')}>
            <Button
              label={t('common.openSettings')}
              size="small"
              variant="secondary"
              onPress={() => systemSettings.openAppSettings().catch(showErrorToast)}
            />
          </Notice>
        )}
        {!isDenied && exceptions.length === 0 && (
          <Notice
            tone="success"
            message={t(files.length > 1 ? 'export.readyImagesNote' : 'export.readyNote')}
          />
        )}
        <ExceptionList exceptions={exceptions} onOpenBlock={onOpenBlock} />
      </ScreenContent>
      <ActionBar>
        {hasImages && (
          <Button label={t('export.saveToPhotos')} icon="photos" {...getButtonProps('photos')} />
        )}
        <View style={styles.actions}>
          <Button
            label={t('export.saveToFiles')}
            icon="folder"
            variant="secondary"
            style={styles.action}
            {...getButtonProps('files')}
          />
          <Button
            label={t('export.share')}
            icon="export"
            variant={hasImages ? 'secondary' : 'primary'}
            style={styles.action}
            {...getButtonProps('share')}
          />
        </View>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  file: { flex: 1, paddingVertical: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
