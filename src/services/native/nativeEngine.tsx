import { useEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { EngineConnection } from '../engineConnection';
import {
  createEngineFile,
  deleteEngineFile,
  ENGINE_DIRECTORY,
  installEnginePage,
} from './nativeEngineFiles';

interface EnginePageProps {
  connection: EngineConnection;
  ref: Ref<WebView>;
}

/** iOS suspends a view that is hidden, so this one is 1 by 1 and transparent. */
function EnginePage({ connection, ref }: EnginePageProps): ReactElement | null {
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    // Without a page, the first call times out, and the restart installs it again.
    installEnginePage().then(setUri, console.error);
  }, []);

  if (!uri) return null;
  return (
    <View style={styles.container} aria-hidden>
      <WebView
        ref={ref}
        testID="engine-web-view"
        source={{ uri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={ENGINE_DIRECTORY.uri}
        onMessage={({ nativeEvent }) => connection.receiveFrame(nativeEvent.data)}
        onContentProcessDidTerminate={() => connection.restartEngine()}
        onRenderProcessGone={() => connection.restartEngine()}
      />
    </View>
  );
}

export function EngineWebView({ connection }: { connection: EngineConnection }): ReactElement {
  const webView = useRef<WebView>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    connection.attachPort({
      sendFrame: (frame) => webView.current?.postMessage(frame),
      createFile: createEngineFile,
      deleteFile: deleteEngineFile,
      reloadPage: () => setRestartCount((count) => count + 1),
    });
  }, [connection]);

  return <EnginePage key={restartCount} ref={webView} connection={connection} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
