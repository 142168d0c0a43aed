import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../design/Button';
import { Card, TouchableCard } from '../../design/Card';
import type { IconName } from '../../design/icons';
import { IconTile } from '../../design/IconTile';
import { Notice } from '../../design/Notice';
import { Screen, ScreenContent, TabHeader } from '../../design/Screen';
import { Section } from '../../design/Section';
import { Text } from '../../design/Text';
import { showErrorToast } from '../../design/Toast';
import { SPACING } from '../../design/tokens';
import type { ExternalFile } from '../../services/deviceServices';
import { useServices } from '../../shared/appContext';
import { queueImport } from '../../shared/importQueue';
import { useCreditState } from '../../shared/useCreditState';
import { ImportTaskCard } from './components/ImportTaskCard';
import { SupportedFormats } from './components/SupportedFormats';
import { useImportRunner } from './hooks/useImportRunner';
import { useImportTasks } from './importTasks';

interface SourceCardProps {
  icon: IconName;
  title: string;
  description: string;
  disabled: boolean;
  onPress(): void;
}

function SourceCard({ icon, title, description, ...props }: SourceCardProps): ReactElement {
  return (
    <TouchableCard label={`${title}, ${description}`} style={styles.source} {...props}>
      <IconTile icon={icon} size={48} />
      <View>
        <Text variant="title">{title}</Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
    </TouchableCard>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { maxFileBytes } = useCreditState();
  const { tasks } = useImportTasks();
  const { photos, chooseGrouping } = useImportRunner(maxFileBytes);
  const pickMutation = useMutation({
    mutationFn: (pickFiles: () => Promise<ExternalFile[]>) => pickFiles(),
    onSuccess: queueImport,
    onError: showErrorToast,
  });
  return (
    <Screen>
      <TabHeader title={t('common.import')} />
      {/* A new selection remounts the content, which scrolls it to the top. */}
      <ScreenContent isTab key={`${photos?.length}-${tasks.at(-1)?.id}`}>
        {photos && (
          <Card style={styles.question}>
            <View>
              <Text variant="title">{t('importing.photoCount', { count: photos.length })}</Text>
              <Text color="secondary">{t('importing.combineQuestion')}</Text>
            </View>
            <Button
              label={t('importing.combine')}
              icon="merge"
              onPress={() => chooseGrouping('combine')}
            />
            <Button
              label={t('importing.separate')}
              variant="secondary"
              onPress={() => chooseGrouping('separate')}
            />
            <Button
              label={t('common.cancel')}
              variant="text"
              onPress={() => chooseGrouping('cancel')}
            />
          </Card>
        )}
        {tasks.length > 0 && (
          <Section>
            {tasks.map((task) => (
              <ImportTaskCard key={task.id} task={task} maxFileBytes={maxFileBytes} />
            ))}
          </Section>
        )}
        <View style={styles.sources}>
          <SourceCard
            icon="folder"
            title={t('importing.files')}
            description={t('importing.filesDescription')}
            disabled={pickMutation.isPending}
            onPress={() => pickMutation.mutate(filePicker.pickFiles)}
          />
          <SourceCard
            icon="photos"
            title={t('importing.photos')}
            description={t('importing.photosDescription')}
            disabled={pickMutation.isPending}
            onPress={() => pickMutation.mutate(filePicker.pickPhotos)}
          />
        </View>
        <SupportedFormats maxFileBytes={maxFileBytes} />
        <Notice
          tone="accent"
          icon="export"
          title={t('importing.shareTitle')}
          message={t('importing.shareMessage')}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: 10 },
  source: { flex: 1, gap: SPACING.md },
  question: { gap: 10 },
});
