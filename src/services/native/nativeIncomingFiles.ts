import { Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { AppState } from 'react-native';

import { isFileUrl } from '../../domain/incomingUrls';
import type { ExternalFile, IncomingFiles } from '../deviceServices';
import { createExternalFile } from './externalFile';

async function takeSharedFiles(): Promise<ExternalFile[]> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  try {
    // Resolving a shared link would request it from the network.
    if (!payloads.every(({ value }) => isFileUrl(value))) return [];
    const resolvedPayloads = await getResolvedSharedPayloadsAsync();
    return resolvedPayloads.flatMap(({ contentUri, originalName }) =>
      contentUri
        ? [
            createExternalFile(contentUri, {
              name: originalName,
              isTemporaryCopy: contentUri.startsWith('file:'),
            }),
          ]
        : [],
    );
  } finally {
    clearSharedPayloads();
  }
}

/** For "Open with", iOS copies the file into the app's inbox; Android grants access to the original. */
function getOpenedFiles(url: string | null): ExternalFile[] {
  if (!url || !isFileUrl(url)) return [];
  const inboxPath = `${Paths.document.uri.replace('file://', '')}Inbox/`;
  return [createExternalFile(url, { isTemporaryCopy: url.includes(inboxPath) })];
}

export const nativeIncomingFiles: IncomingFiles = {
  subscribe(listener) {
    let queue: Promise<unknown> = Promise.resolve();

    /** One share fires both a link and a foreground event, so the checks must not overlap. */
    function deliverFiles(url: Promise<string | null> | string | null): void {
      queue = queue
        .then(async () => [...getOpenedFiles(await url), ...(await takeSharedFiles())])
        .then((files) => files.length > 0 && listener(files))
        .catch(console.error);
    }

    deliverFiles(Linking.getInitialURL());
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => deliverFiles(url)),
      AppState.addEventListener('change', (state) => state === 'active' && deliverFiles(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
