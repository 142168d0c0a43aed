import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { FlatList, Image, StyleSheet, View } from 'react-native';

import type { PageInfo } from '../../src/domain/engine/documentApi';
import type { PdfViewerProps } from '../../src/services/deviceServices';
import { useWorkflowContext } from '../../src/shared/appContext';

function PdfPage({
  path,
  page,
  pageIndex,
}: {
  path: string;
  page: PageInfo;
  pageIndex: number;
}): ReactElement {
  const { engine, engineDocuments } = useWorkflowContext();
  const { data: uri } = useQuery({
    queryKey: ['previewPdfPage', path, pageIndex],
    queryFn: () =>
      engineDocuments.withFile(path, async (handle) => {
        const { bytes } = await engine.call('document.renderPage', {
          handle,
          pageIndex,
          pixelWidth: 1200,
          format: 'jpeg',
        });
        return URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
      }),
  });
  return (
    <View aria-hidden style={{ aspectRatio: page.width / page.height }}>
      {uri && <Image source={{ uri }} style={styles.fill} />}
    </View>
  );
}

/** Stands in for react-native-pdf, with pages that the engine renders. */
export function BrowserPdfViewer({ path, onError }: PdfViewerProps): ReactElement {
  const { engine, files } = useWorkflowContext();
  const { data: pages, error } = useQuery({
    queryKey: ['previewPdf', path],
    async queryFn() {
      const document = await engine.call('document.open', {
        bytes: await files.readFile(path),
        fileName: path,
      });
      await engine.call('document.close', { handle: document.handle });
      return document.pages;
    },
  });
  useEffect(() => {
    if (error) onError(error);
  }, [error, onError]);
  return (
    <FlatList
      tabIndex={0}
      data={pages}
      initialNumToRender={2}
      windowSize={3}
      style={styles.fill}
      contentContainerStyle={styles.pages}
      renderItem={({ item, index }) => <PdfPage path={path} page={item} pageIndex={index} />}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, pages: { gap: 10 } });
