import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../design/Card';
import { Icon } from '../../../design/Icon';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { formatFileSize } from '../../../i18n/format';

const FORMATS = [
  { icon: 'filePdf', tone: 'error', name: 'PDF' },
  { icon: 'fileWord', tone: 'accent', name: 'Word' },
  { icon: 'fileExcel', tone: 'success', name: 'Excel' },
  { icon: 'filePowerPoint', tone: 'warning', name: 'PowerPoint' },
  { icon: 'fileCode', tone: 'neutral', name: 'TXT, RTF, HTML' },
  { icon: 'fileImage', tone: 'neutral', name: 'JPG, PNG, HEIC,\u00a0TIFF' },
] as const;

export function SupportedFormats({ maxFileBytes }: { maxFileBytes: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Section
      title={t('importing.formats')}
      footer={t('importing.sizeLimit', { size: formatFileSize(maxFileBytes) })}
    >
      <Card style={styles.grid}>
        {FORMATS.map(({ icon, tone, name }) => (
          <View key={name} style={styles.format}>
            <Icon name={icon} size={28} color={colors[tone].text} />
            <Text
              variant="footnote"
              weight="medium"
              color="secondary"
              align="center"
              direction="ltr"
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
  },
  format: { width: '33.3%', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.sm },
});
