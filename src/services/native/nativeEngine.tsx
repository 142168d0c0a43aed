import { Asset, useAssets } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { ENGINE_PAGE_MODULE } from '../../../assets/generated/enginePage';
import { ASSET_MODULES } from '../../../assets/generated/phoneAssets';
import type { EngineConnection } from '../engineConnection';

export async function loadBundledAsset(name: string): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(ASSET_MODULES[name]).downloadAsync();
  if (!localUri) throw new Error(`The asset name=${name} has no local file`);
  return new File(localUri).bytes();
}

interface EnginePageProps {
  connection: EngineConnection;
  ref: Ref<WebView>;
}

/** iOS suspends a view that is hidden, so this one is 1 by 1 and transparent. */
function EnginePage({ connection, ref }: EnginePageProps): ReactElement | null {
  const [assets] = useAssets(ENGINE_PAGE_MODULE);
  const uri = assets?.[0].localUri;
  if (!uri) return null;
  return (
    <View style={styles.container} aria-hidden>
      <WebView
        ref={ref}
        testID="engine-web-view"
        source={{ uri }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowingReadAccessToURL={uri}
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
      reloadPage: () => setRestartCount((count) => count + 1),
    });
  }, [connection]);

  // A restart also copies the page again: Android keeps it in a cache that the system may empty.
  return <EnginePage key={restartCount} ref={webView} connection={connection} />;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
