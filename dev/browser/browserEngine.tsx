import { Asset } from 'expo-asset';
import { useEffect } from 'react';

import { ENGINE_PAGE_MODULE } from '../../assets/generated/enginePage';
import { ASSET_MODULES } from '../../assets/generated/previewAssets';
import type { EngineConnection } from '../../src/services/engineConnection';

/** What react-native-webview injects into its page. */
const BRIDGE_SCRIPT =
  "<script>ReactNativeWebView={postMessage:(frame)=>parent.postMessage(frame,'*')}</script>";

export async function loadPreviewAsset(name: string): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(ASSET_MODULES[name]).uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** Runs the shipped engine page in an iframe, over the phone's transport with Blobs as its files. */
export function EngineFrame({ connection }: { connection: EngineConnection }): null {
  useEffect(() => {
    const pageHtml = fetch(Asset.fromModule(ENGINE_PAGE_MODULE).uri).then((response) =>
      response.text(),
    );
    let frame: HTMLIFrameElement | null = null;

    async function loadPage(): Promise<void> {
      frame?.remove();
      frame = Object.assign(document.createElement('iframe'), {
        title: 'Engine',
        hidden: true,
        srcdoc: BRIDGE_SCRIPT + (await pageHtml),
      });
      document.body.append(frame);
    }

    function receiveMessage({ source, data }: MessageEvent<string>): void {
      if (source === frame?.contentWindow) connection.receiveFrame(data);
    }

    window.addEventListener('message', receiveMessage);
    connection.attachPort({
      sendFrame: (text) => frame?.contentWindow?.postMessage(text, '*'),
      createFile: (bytes) => URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>])),
      deleteFile: (url) => URL.revokeObjectURL(url),
      reloadPage: () => void loadPage(),
    });
    void loadPage();
    return () => {
      window.removeEventListener('message', receiveMessage);
      frame?.remove();
    };
  }, [connection]);
  return null;
}
