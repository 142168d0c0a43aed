import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../design/Button';
import { ScreenHeader, useGoBack, useGoBackWhen } from '../../design/Screen';
import { Text } from '../../design/Text';
import { showErrorToast } from '../../design/Toast';
import { SPACING } from '../../design/tokens';
import { getBoxHeight, getBoxWidth, type Quad, type Size } from '../../domain/geometry';
import { getFullQuad } from '../../domain/quads';
import { useWorkflowContext } from '../../shared/appContext';
import { DiscardGuard } from '../../shared/DiscardGuard';
import type { PageRecord } from '../../storage/schema/documents';
import { cropPage } from '../../workflows/scan/editPages';
import { detectPageCorners } from '../../workflows/scan/photoPages';
import { ActionTile } from './ActionTile';
import { CropCanvas } from './CropCanvas';
import { getCropBounds } from './cropGeometry';
import { FittedBox } from '../../design/FittedBox';
import { PagePlaceholder } from './PagePlaceholder';
import { ScannerSurface } from './ScannerSurface';
import { useScanPages } from './useScanPages';

interface Photo {
  path: string;
  uri: string;
  size: Size;
}

function CropEditor({ page, photo }: { page: PageRecord; photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const context = useWorkflowContext();
  const fullQuad = getFullQuad(photo.size);
  const [quad, setQuad] = useState(page.cropQuad);
  const [bounds, setBounds] = useState(getCropBounds(photo.size, quad ?? fullQuad));

  function replaceQuad(newQuad: Quad | null): void {
    setQuad(newQuad);
    setBounds(getCropBounds(photo.size, newQuad ?? fullQuad));
  }

  const detectMutation = useMutation({
    mutationFn: async () => detectPageCorners(context, await context.files.readFile(photo.path)),
    onSuccess: (corners) => corners && replaceQuad(corners),
    onError: showErrorToast,
  });
  const saveMutation = useMutation({
    mutationFn: () => cropPage(context, page.id, quad),
    onError: showErrorToast,
  });
  useGoBackWhen(saveMutation.isSuccess);
  const isChanged = quad !== page.cropQuad;

  return (
    <>
      <ScreenHeader title={t('scanner.crop')} />
      <FittedBox aspectRatio={getBoxWidth(bounds) / getBoxHeight(bounds)} style={styles.canvas}>
        {(size) =>
          size.width > 0 && (
            <CropCanvas
              photoUri={photo.uri}
              photoSize={photo.size}
              bounds={bounds}
              quad={quad ?? fullQuad}
              size={size}
              onChange={setQuad}
            />
          )
        }
      </FittedBox>
      <View style={styles.controls}>
        <Text
          role="status"
          variant="caption"
          color={detectMutation.data === null ? 'warning' : 'secondary'}
          align="center"
        >
          {t(detectMutation.data === null ? 'scanner.noEdges' : 'scanner.cropHint')}
        </Text>
        <View style={styles.tiles}>
          <ActionTile
            icon="scan"
            label={t('scanner.findEdges')}
            disabled={detectMutation.isPending}
            onPress={() => detectMutation.mutate()}
          />
          <ActionTile
            icon="fileImage"
            label={t('scanner.wholePhoto')}
            onPress={() => replaceQuad(null)}
          />
        </View>
        <Button
          label={t('common.save')}
          isLoading={saveMutation.isPending}
          onPress={isChanged ? () => saveMutation.mutate() : goBack}
        />
      </View>
      <DiscardGuard
        hasChanges={isChanged && !saveMutation.isSuccess}
        message={t('tools.discardMessage')}
      />
    </>
  );
}

export function CropScreen(): ReactElement {
  const { files, imaging } = useWorkflowContext();
  const { documentId, pageId } = useLocalSearchParams<{ documentId: string; pageId: string }>();
  const pages = useScanPages(documentId);
  const page = pages.data?.find(({ id }) => id === pageId);
  const path = page?.photoPath;
  const photo = useQuery({
    queryKey: ['scanPhoto', path],
    queryFn: async (): Promise<Photo | null> =>
      path
        ? {
            path,
            uri: await files.getUri(path),
            size: await imaging.getImageSize(await files.readFile(path)),
          }
        : null,
  });
  return (
    <ScannerSurface>
      {page && photo.data ? (
        <CropEditor page={page} photo={photo.data} />
      ) : (
        <PagePlaceholder
          isLoading={pages.isPending || photo.isPending}
          error={pages.error ?? photo.error}
        />
      )}
    </ScannerSurface>
  );
}

const styles = StyleSheet.create({
  canvas: { marginHorizontal: SPACING.xxl, marginTop: SPACING.md, marginBottom: SPACING.xl },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  tiles: { flexDirection: 'row', gap: SPACING.sm },
});
