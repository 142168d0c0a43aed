import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../design/Card';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import { formatDocumentDetails } from '../../../i18n/format';
import { PageThumbnail } from '../../../shared/PageThumbnail';
import type { DocumentCover } from '../../../storage/documentCoverRepository';

const THUMBNAIL_WIDTH = 44;

interface DocumentSummaryProps extends DocumentCover {
  /** The default is the document's title. */
  title?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function DocumentSummary({
  document,
  firstPage,
  title,
  children,
}: DocumentSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <PageThumbnail page={firstPage} width={THUMBNAIL_WIDTH} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {title ?? document.title}
        </Text>
        <Text variant="caption" color="secondary">
          {formatDocumentDetails(document)}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function DocumentSummaryCard(props: DocumentSummaryProps): ReactElement {
  return (
    <Card style={styles.card}>
      <DocumentSummary {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  card: { padding: SPACING.md },
});
