import type { ExternalFile, NetworkMonitor, SecureStore } from '../../src/services/deviceServices';

export function createMemorySecureStore(): SecureStore {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

export class MemoryNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<() => void>();

  isOnline = (): boolean => this.isConnected;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener());
  }
}

export function createMemoryFile(name: string, bytes: Uint8Array): ExternalFile {
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes, release: () => undefined };
}
