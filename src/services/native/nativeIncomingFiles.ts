import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
} from 'expo-sharing';
import { AppState } from 'react-native';

import { isFileUrl } from '../../domain/incomingUrls';
import type { ExternalFile, IncomingFiles } from '../deviceServices';
import { createExternalFile } from './externalFile';

/** `clearSharedPayloads` deletes the library's copies, which the import has not read by then. */
async function moveToCache({
  contentUri,
  originalName,
}: ResolvedSharePayload): Promise<ExternalFile[]> {
  if (!contentUri) return [];
  const sharedFile = new File(contentUri);
  const name = originalName ?? sharedFile.name;
  const cachedFile = new File(Paths.cache, randomUUID());
  // A file that could not be copied is delivered too, so that its import reports the failure.
  if (sharedFile.exists) await sharedFile.move(cachedFile);
  return [createExternalFile(cachedFile.uri, { name, isTemporaryCopy: true })];
}

/** Takes the files from the share menu, and on Android (by our patch) from "Open with". */
async function takeSharedFiles(): Promise<ExternalFile[]> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  try {
    // Resolving a shared link would request it from the network.
    if (!payloads.every(({ value }) => isFileUrl(value))) return [];
    const resolvedPayloads = await getResolvedSharedPayloadsAsync();
    return (await Promise.all(resolvedPayloads.map(moveToCache))).flat();
  } finally {
    clearSharedPayloads();
  }
}

/** For "Open with", iOS copies the file into the app's inbox. */
function getOpenedFiles(url: string | null): ExternalFile[] {
  if (!url || !isFileUrl(url)) return [];
  const inboxPath = `${Paths.document.uri.replace('file://', '')}Inbox/`;
  return [createExternalFile(url, { isTemporaryCopy: url.includes(inboxPath) })];
}

export const nativeIncomingFiles: IncomingFiles = {
  subscribe(listener) {
    const mutex = new Mutex();

    /** One share fires both a link and a foreground event, so the checks must not overlap. */
    function deliverFiles(url: string | null): void {
      // The last link outlives the reload that follows a change of direction.
      if (url) Linking.clearInitialURL();
      mutex
        .runExclusive(async () => [...getOpenedFiles(url), ...(await takeSharedFiles())])
        .then((files) => files.length > 0 && listener(files))
        .catch(console.error);
    }

    deliverFiles(Linking.getLinkingURL());
    const subscriptions = [
      Linking.addEventListener('url', ({ url }) => deliverFiles(url)),
      AppState.addEventListener('change', (state) => state === 'active' && deliverFiles(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
