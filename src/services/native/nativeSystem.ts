import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';
import { I18nManager, Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type {
  LayoutDirection,
  NetworkMonitor,
  SecureStore,
  SystemSettings,
} from '../deviceServices';

export const nativeSecureStore: SecureStore = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
};

export function createNativeNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<() => void>();
  let isOnline = true;

  function updateState({ isConnected }: NetworkState): void {
    isOnline = isConnected !== false;
    listeners.forEach((listener) => listener());
  }

  void getNetworkStateAsync().then(updateState);
  addNetworkStateListener(updateState);
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const nativeSystemSettings: SystemSettings = {
  async openAppSettings() {
    if (Platform.OS === 'ios') return openSettings();
    const data = `package:${Constants.expoConfig?.android?.package}`;
    await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, { data });
  },
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};

export const nativeLayoutDirection: LayoutDirection = {
  current: I18nManager.isRTL ? 'rtl' : 'ltr',
  async changeDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
    await reloadAppAsync();
  },
};

/** Keeps documents and the database out of iCloud. Android has `allowBackup: false` in app.config.ts. */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(Paths.document.uri.replace('file://', ''));
}
