import type {
  LayoutDirection,
  NetworkMonitor,
  SecureStore,
  SystemSettings,
} from '../../src/services/deviceServices';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};

export const browserNetworkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', listener, { signal: subscription.signal });
    window.addEventListener('offline', listener, { signal: subscription.signal });
    return () => subscription.abort();
  },
};

export const browserSystemSettings: SystemSettings = {
  openAppSettings: async () => window.alert('On a phone, this opens the system settings.'),
  getLanguageTags: () => [...navigator.languages],
};

export const browserLayoutDirection: LayoutDirection = {
  current: localStorage.getItem('layoutDirection') === 'rtl' ? 'rtl' : 'ltr',
  changeDirection(direction) {
    localStorage.setItem('layoutDirection', direction);
    location.reload();
    return new Promise(() => undefined);
  },
};
