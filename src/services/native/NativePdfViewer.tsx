import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '../deviceServices';
import { getStoredFile } from './nativeFileStore';

export function NativePdfViewer({ path, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri: getStoredFile(path).uri }}
      onError={onError}
      trustAllCerts={false}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, backgroundColor: 'transparent' } });
