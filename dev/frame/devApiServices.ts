import { createHttpApiClient } from '../../src/api/httpApiClient';
import type { Services } from '../../src/services/services';
import { FakeBilling } from '../billing/fakeBilling';

const DEFAULT_API_PORT = '8000';
const STORE_DELAY_MS = 400;

/** Returns the address of the server that `npm run dev` starts on the machine `hostName`. */
export function getDevApiUrl(hostName: string): string {
  return `http://${hostName}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

/** The services that the dev entries replace: a server without TLS, and a store without payment. */
export function createDevApiServices(
  baseUrl: string,
  device: Pick<Services, 'secureStore' | 'network' | 'createId'>,
): Pick<Services, 'api'> & { billing: FakeBilling } {
  const billing = new FakeBilling(device.createId);
  billing.delayMs = STORE_DELAY_MS;
  return { api: createHttpApiClient({ ...device, baseUrl, allowsPlainHttp: true }), billing };
}
