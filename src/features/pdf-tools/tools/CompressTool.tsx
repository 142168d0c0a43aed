import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../design/Badge';
import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { Icon } from '../../../design/Icon';
import { Notice } from '../../../design/Notice';
import { ProgressBar } from '../../../design/ProgressBar';
import { Screen, ScreenContent, ScreenHeader } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { SegmentedControl } from '../../../design/SegmentedControl';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { COMPRESSION_LEVELS, type CompressionLevel } from '../../../domain/engine/pdfToolsApi';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { formatFileSize } from '../../../i18n/format';
import { useWorkflowContext } from '../../../shared/appContext';
import type { DocumentWithPages } from '../../../shared/useDocument';
import { compressDocument, type CompressedPdf } from '../../../workflows/pdfTools/editPdf';
import { saveEditedPdf } from '../../../workflows/pdfTools/saveEditedPdf';
import { DocumentSummaryCard } from '../components/DocumentSummary';
import { SaveBar } from '../components/SaveBar';

function getSavedPercent({ bytes, originalSizeBytes }: CompressedPdf): number {
  return Math.floor(100 * (1 - bytes.length / originalSizeBytes));
}

function SizeFigure({
  label,
  sizeBytes,
  isResult,
}: {
  label: string;
  sizeBytes: number;
  isResult?: boolean;
}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
      <Text variant="title" color={isResult ? 'accent' : 'primary'} align="center">
        {formatFileSize(sizeBytes)}
      </Text>
    </View>
  );
}

function SizeComparison({ result }: { result: CompressedPdf }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = getSavedPercent(result);
  return (
    <>
      <View style={styles.sizes}>
        <SizeFigure label={t('tools.sizeBefore')} sizeBytes={result.originalSizeBytes} />
        <Icon name="arrow" color={colors.tertiaryText} />
        <SizeFigure label={t('tools.sizeAfter')} sizeBytes={result.bytes.length} isResult />
      </View>
      {percent > 0 ? (
        <View style={styles.saving}>
          <Badge
            tone="success"
            size="large"
            icon="check"
            label={t('tools.savedPercent', { percent })}
          />
        </View>
      ) : (
        <Notice tone="neutral" message={t('tools.alreadySmall')} />
      )}
    </>
  );
}

export function CompressTool({ document, pages }: DocumentWithPages): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const [level, setLevel] = useState<CompressionLevel>('medium');
  const [fraction, setFraction] = useState(0);
  const {
    data: result,
    error,
    refetch,
  } = useQuery({
    queryKey: ['compressedPdf', document.id, level],
    queryFn({ signal }) {
      setFraction(0);
      return compressDocument(context, document.id, level, { signal, onProgress: setFraction });
    },
    // A result can be as large as the file.
    gcTime: 0,
    structuralSharing: false,
  });
  return (
    <Screen>
      <ScreenHeader title={t('tools.compress')} />
      <ScreenContent>
        <DocumentSummaryCard document={document} firstPage={pages[0]} />
        <Section title={t('tools.compression')} footer={t(`tools.${level}LevelDescription`)}>
          <SegmentedControl<CompressionLevel>
            label={t('tools.compression')}
            options={COMPRESSION_LEVELS.map((value) => ({
              value,
              label: t(`tools.${value}Level`),
            }))}
            value={level}
            onChange={setLevel}
          />
        </Section>
        {error ? (
          <Notice tone="error" message={getErrorMessage(error)}>
            <Button label={t('common.retry')} variant="secondary" size="small" onPress={refetch} />
          </Notice>
        ) : (
          <Section footer={t('tools.compressNote')}>
            <Card aria-live="polite" style={styles.result}>
              {result ? (
                <SizeComparison result={result} />
              ) : (
                <>
                  <Text color="secondary" align="center">
                    {t('tools.compressing')}
                  </Text>
                  <ProgressBar fraction={fraction} label={t('tools.compressing')} />
                </>
              )}
            </Card>
          </Section>
        )}
      </ScreenContent>
      <SaveBar
        label={t('tools.saveCompressed')}
        disabled={!result || getSavedPercent(result) === 0}
        sources={[document]}
        defaultTitle={t('tools.compressedTitle', { title: document.title })}
        canReplace
        save={(target) => saveEditedPdf(context, result!, target)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { minHeight: 124, justifyContent: 'center', gap: SPACING.md },
  sizes: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  figure: { flex: 1, gap: 2 },
  saving: { flexDirection: 'row', justifyContent: 'center' },
});
