import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { Icon } from '../../../design/Icon';
import { ScreenContent } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { TextField } from '../../../design/TextField';
import { useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import type { TranslationSummary } from '../../../storage/documentSummaryRepository';
import type { DocumentRecord } from '../../../storage/schema/documents';
import { getExportExtension } from '../../../workflows/export/exportDocument';
import {
  getLayoutFidelity,
  offersExactLayout,
  type ExportOptions,
  type LayoutFidelity,
} from '../../../workflows/export/exportPlan';
import { createBaseName } from '../../../workflows/export/fileNames';
import type { ExportChoices } from '../exportChoices';
import type { ExportBlocker } from '../hooks/useExportBlocker';
import { ContentPicker } from './ContentPicker';
import { ExactLayoutOption } from './ExactLayoutOption';
import { ExportCover } from './ExportCover';
import { FormatPicker } from './FormatPicker';

const MAX_FILE_NAME_LENGTH = 200;

interface ExportFormProps {
  document: DocumentRecord;
  translations: TranslationSummary[];
  options: ExportOptions;
  fileName: string;
  blocker: ExportBlocker | null;
  onChange(choices: ExportChoices): void;
  onPreview(): void;
}

function LayoutStatus({ fidelity }: { fidelity: LayoutFidelity }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRebuilt = fidelity === 'rebuilt';
  return (
    <View style={styles.status}>
      <Icon
        name={isRebuilt ? 'info' : 'checkCircle'}
        weight="fill"
        size={18}
        color={(isRebuilt ? colors.neutral : colors.success).base}
      />
      <Text variant="label" style={styles.statusText}>
        {t(`export.layout.${fidelity}`)}
      </Text>
    </View>
  );
}

export function ExportForm({
  document,
  translations,
  options,
  fileName,
  blocker,
  onChange,
  onPreview,
}: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const { sourceKind } = document;
  const { format } = options;
  const fidelity = getLayoutFidelity(sourceKind, options);
  const extension = getExportExtension(document, format);
  const notes = [
    format === sourceKind && format !== 'pdf'
      ? t('export.sourceFormatNote')
      : t(`export.formatNotes.${format}`),
    fidelity === 'rebuilt' ? t('export.rebuiltNote') : '',
  ];
  return (
    <ScreenContent>
      <ExportCover sourceKind={sourceKind} options={options}>
        <LayoutStatus fidelity={fidelity} />
        <Button
          label={t('export.preview')}
          icon="search"
          size="small"
          variant="tinted"
          onPress={onPreview}
        />
      </ExportCover>
      <ContentPicker options={options} translations={translations} onChange={onChange} />
      <Section title={t('export.format')} footer={notes.join(' ').trim()}>
        <FormatPicker value={format} onChange={(value) => onChange({ format: value })} />
      </Section>
      {offersExactLayout(sourceKind, format) && (
        <ExactLayoutOption
          isOn={options.usesExactLayout}
          blocker={blocker}
          onChange={(usesExactLayout) => onChange({ usesExactLayout })}
        />
      )}
      <TextField
        label={t('export.fileName')}
        value={fileName}
        hint={t('export.savedAs', { name: `${createBaseName(fileName, extension)}.${extension}` })}
        maxLength={MAX_FILE_NAME_LENGTH}
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(value) => onChange({ fileName: value })}
      />
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
});
