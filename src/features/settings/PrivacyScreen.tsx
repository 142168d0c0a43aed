import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../design/Card';
import { IconTile } from '../../design/IconTile';
import { Notice } from '../../design/Notice';
import { Screen, ScreenContent, ScreenHeader } from '../../design/Screen';
import { Text } from '../../design/Text';
import { SPACING } from '../../design/tokens';

const TOPICS = [
  { name: 'device', icon: 'phone' },
  { name: 'translation', icon: 'translate' },
  { name: 'cloudOcr', icon: 'cloud' },
  { name: 'conversion', icon: 'filePdf' },
  { name: 'retention', icon: 'history' },
  { name: 'account', icon: 'lock' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy')} />
      <ScreenContent contentContainerStyle={styles.content}>
        {TOPICS.map(({ name, icon }) => (
          <Card key={name} style={styles.content}>
            <View style={styles.heading}>
              <IconTile icon={icon} size={32} />
              <Text variant="strong" role="heading" style={styles.title}>
                {t(`settings.${name}PrivacyTitle`)}
              </Text>
            </View>
            <Text color="secondary">{t(`settings.${name}Privacy`)}</Text>
          </Card>
        ))}
        <Notice
          tone="warning"
          title={t('settings.notCertifiedTitle')}
          message={t('settings.notCertified')}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
