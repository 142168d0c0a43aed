import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../design/Button';
import { playHaptic } from '../../design/haptics';
import { IconButton } from '../../design/IconButton';
import { useGoBack } from '../../design/Screen';
import { LoadingState } from '../../design/States';
import { SPACING } from '../../design/tokens';
import type { CameraSession } from '../../services/camera';
import { useServices } from '../../shared/appContext';
import { usePreferences, useUpdatePreferences } from '../../shared/usePreferences';
import { CameraUnavailable } from './CameraUnavailable';
import { LeaveScanSheet } from './LeaveScanSheet';
import { ScannerSurface } from './ScannerSurface';
import { AutoCaptureToggle, ScannerTopBar, TorchToggle } from './ScannerTopBar';
import { ScanTray } from './ScanTray';
import { COUNTDOWN_MS, Shutter } from './Shutter';
import { useCameraPermission } from './useCameraPermission';
import { useLiveDetection } from './useLiveDetection';
import { useScan, type Scan } from './useScan';
import { Viewfinder } from './Viewfinder';

function useCountdown(isRunning: boolean, onElapsed: () => void): void {
  const handleElapsed = useEffectEvent(onElapsed);
  useEffect(() => {
    if (!isRunning) return;
    playHaptic('selection');
    const timer = setTimeout(() => handleElapsed(), COUNTDOWN_MS);
    return () => clearTimeout(timer);
  }, [isRunning]);
}

function BottomBar({ scan, shutter }: { scan: Scan; shutter: ReactElement | null }): ReactElement {
  const { t } = useTranslation();
  const isBusy = scan.isAdding || scan.isFinishing;
  return (
    <View style={styles.bottomBar}>
      <View style={styles.side}>
        <IconButton
          icon="photos"
          size={26}
          label={t('scanner.addPhotos')}
          disabled={isBusy}
          onPress={scan.addLibraryPhotos}
        />
      </View>
      {shutter}
      <View style={styles.side}>
        {scan.pages.length > 0 && (
          <Button
            label={
              scan.isFinishing
                ? t('common.done')
                : t('scanner.doneCount', { number: scan.pages.length })
            }
            size="small"
            disabled={isBusy}
            isLoading={scan.isFinishing}
            style={styles.done}
            onPress={scan.finishAndOpen}
          />
        )}
      </View>
    </View>
  );
}

export function ScannerScreen(): ReactElement {
  const { camera } = useServices();
  const goBack = useGoBack();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const scan = useScan();
  const { permission, requestPermission } = useCameraPermission();
  const { isAutoCaptureEnabled } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [session, setSession] = useState<CameraSession | null>(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const [captureCount, setCaptureCount] = useState(0);
  const { state, markCaptured } = useLiveDetection(isLeaving || scan.isFinishing ? null : session);

  const hasCamera = permission === 'granted' && !hasCameraFailed;
  const canCapture = session !== null && !scan.isAdding && !scan.isFinishing;
  // A retake waits for the shutter: whichever page is still in view must not replace the old one.
  const isAutomatic = isAutoCaptureEnabled && !scan.retakenPage;
  const isCountingDown = canCapture && isAutomatic && state.status === 'steady';

  function capturePage(): void {
    if (!session) return;
    playHaptic('capture');
    markCaptured();
    setCaptureCount(captureCount + 1);
    scan.addPhoto(session.capturePhoto);
  }
  useCountdown(isCountingDown, capturePage);

  usePreventRemove(scan.pages.length > 0, ({ data }) => {
    if (scan.newPages.length > 0 && !scan.isFinishing) setIsLeaving(true);
    else scan.finishAndLeave(() => navigation.dispatch(data.action));
  });

  function renderCamera(): ReactElement {
    if (!permission) return <LoadingState />;
    if (permission !== 'granted')
      return <CameraUnavailable reason={permission} onRetry={requestPermission} />;
    if (hasCameraFailed)
      return <CameraUnavailable reason="failed" onRetry={() => setHasCameraFailed(false)} />;
    return (
      <Viewfinder
        state={
          scan.retakenPage && state.status === 'captured' ? { ...state, status: 'steady' } : state
        }
        isAutomatic={isAutomatic}
        captureCount={captureCount}
      >
        <camera.Preview
          isActive={isFocused}
          isTorchOn={isTorchOn}
          onSessionChange={setSession}
          onError={() => setHasCameraFailed(true)}
        />
      </Viewfinder>
    );
  }

  return (
    <ScannerSurface>
      <ScannerTopBar onCancel={goBack}>
        {hasCamera && <TorchToggle isOn={isTorchOn} onChange={setIsTorchOn} />}
        {hasCamera && !scan.retakenPage && (
          <AutoCaptureToggle
            isOn={isAutoCaptureEnabled}
            onChange={(isOn) => updatePreferences({ isAutoCaptureEnabled: isOn })}
          />
        )}
      </ScannerTopBar>
      {renderCamera()}
      {(hasCamera || scan.pages.length > 0) && (
        <>
          <ScanTray scan={scan} />
          <BottomBar
            scan={scan}
            shutter={
              hasCamera ? (
                <Shutter
                  isCountingDown={isCountingDown}
                  disabled={!canCapture}
                  onPress={capturePage}
                />
              ) : null
            }
          />
        </>
      )}
      <LeaveScanSheet scan={scan} isVisible={isLeaving} onClose={() => setIsLeaving(false)} />
    </ScannerSurface>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  side: { flex: 1 },
  done: { alignSelf: 'flex-end', maxWidth: '100%' },
});
