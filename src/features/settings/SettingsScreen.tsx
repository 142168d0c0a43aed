import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { ListGroup, ListRow } from '../../design/ListRow';
import { Screen, ScreenContent, TabHeader } from '../../design/Screen';
import { Section } from '../../design/Section';
import { Text } from '../../design/Text';
import { SPACING } from '../../design/tokens';
import { DataSection } from './components/DataSection';
import { DisplaySection } from './components/DisplaySection';
import { LanguageSection } from './components/LanguageSection';
import { PlanSection } from './components/PlanSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <TabHeader title={t('common.settings')} />
      <ScreenContent isTab contentContainerStyle={styles.content}>
        <PlanSection />
        <LanguageSection />
        <DisplaySection />
        <DataSection />
        <Section title={t('settings.about')}>
          <ListGroup>
            <ListRow
              icon="privacy"
              title={t('settings.privacy')}
              onPress={() => router.navigate('/privacy')}
            />
            <ListRow
              icon="file"
              title={t('settings.licenses')}
              onPress={() => router.navigate('/licenses')}
            />
          </ListGroup>
        </Section>
        <View style={styles.version}>
          <Image
            aria-hidden
            source={require('../../../assets/brand/splash-light.png')}
            style={styles.mark}
          />
          <Text variant="footnote" color="secondary">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  version: { alignItems: 'center', gap: SPACING.xs },
  mark: { width: 56, height: 56 },
});
