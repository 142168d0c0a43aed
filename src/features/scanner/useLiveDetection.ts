import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  advanceCaptureState,
  FRAME_PIXEL_WIDTH,
  INITIAL_CAPTURE_STATE,
  markPageCaptured,
  type CaptureState,
} from '../../domain/autoCapture';
import type { CameraSession } from '../../services/camera';
import { useServices } from '../../shared/appContext';

const FRAME_DELAY_MS = 150;
const RETRY_DELAY_MS = 1000;

interface LiveDetection {
  state: CaptureState;
  markCaptured(): void;
}

/** Analyzes still frames, one at a time, for as long as there is a `session`. */
export function useLiveDetection(session: CameraSession | null): LiveDetection {
  const { engine } = useServices();
  const [state, setState] = useState(INITIAL_CAPTURE_STATE);

  useEffect(() => {
    if (!session) return;
    let isRunning = true;
    let timer: ReturnType<typeof setTimeout>;

    function clearFrame(): void {
      setState(({ capturedFingerprint }) => ({ ...INITIAL_CAPTURE_STATE, capturedFingerprint }));
    }

    async function analyzeNextFrame(camera: CameraSession): Promise<void> {
      let delayMs = FRAME_DELAY_MS;
      try {
        const imageBytes = await camera.captureFrame(FRAME_PIXEL_WIDTH);
        const frame = await engine.call('edges.analyzeFrame', { imageBytes });
        if (isRunning) setState((previous) => advanceCaptureState(previous, frame));
      } catch {
        // Frames fail while the camera or the engine restarts. The shutter works without them.
        clearFrame();
        delayMs = RETRY_DELAY_MS;
      }
      if (isRunning) timer = setTimeout(analyzeNextFrame, delayMs, camera);
    }

    void analyzeNextFrame(session);
    // A countdown must not run on a frame from before the app left the foreground.
    const subscription = AppState.addEventListener('change', clearFrame);
    return () => {
      isRunning = false;
      clearTimeout(timer);
      subscription.remove();
      clearFrame();
    };
  }, [engine, session]);

  return { state, markCaptured: useCallback(() => setState(markPageCaptured), []) };
}
