import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../design/Button';
import { EmptyState } from '../../design/States';
import { showErrorToast } from '../../design/Toast';
import { useServices } from '../../shared/appContext';

interface CameraUnavailableProps {
  reason: 'denied' | 'blocked' | 'failed';
  /** Asks for the permission, or starts the camera, again. */
  onRetry(): void;
}

export function CameraUnavailable({ reason, onRetry }: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { systemSettings } = useServices();
  const hasFailed = reason === 'failed';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera"
        tone={hasFailed ? 'error' : 'accent'}
        title={t(hasFailed ? 'scanner.cameraFailedTitle' : 'scanner.permissionTitle')}
        message={t(hasFailed ? 'scanner.cameraFailedMessage' : 'scanner.permissionMessage')}
      >
        {reason !== 'blocked' && (
          <Button label={t(hasFailed ? 'common.retry' : 'scanner.allowCamera')} onPress={onRetry} />
        )}
        {!hasFailed && (
          <Button
            label={t('common.openSettings')}
            variant={reason === 'blocked' ? 'primary' : 'secondary'}
            onPress={() => systemSettings.openAppSettings().catch(showErrorToast)}
          />
        )}
        <Button
          label={t('scanner.importInstead')}
          icon="import"
          variant="secondary"
          onPress={() => router.dismissTo('/import')}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
