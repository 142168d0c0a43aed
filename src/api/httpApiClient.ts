import { Mutex } from 'async-mutex';
import { create as createAxios, type AxiosRequestConfig } from 'axios';

import { AppError } from '../domain/errors';
import type { ApiClient, Schemas } from './apiClient';
import { convertApiError, getErrorBody } from './apiErrors';

export interface HttpApiOptions {
  baseUrl: string;
  /** For a server on the developer's own machine. Only the dev entries set it. */
  allowsPlainHttp?: boolean;
  secureStore: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  network: { isOnline(): boolean };
  createId(): string;
}

const REQUEST_TIMEOUT_MS = 60_000;
/** 50 MB take this long at 0.7 Mbit/s. */
const TRANSFER_TIMEOUT_MS = 600_000;
const DEVICE_ID_KEY = 'deviceId';
const TOKEN_KEY = 'deviceToken';

export function createHttpApiClient(options: HttpApiOptions): ApiClient {
  const { baseUrl, secureStore, network, createId } = options;
  const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  const registrationMutex = new Mutex();

  /** Every registration uses a new id, since the server never gives a known id a second token. */
  async function registerDevice(): Promise<string> {
    const deviceId = createId();
    const { data } = await http.post<Schemas['DeviceToken']>('/v1/devices', { deviceId });
    await secureStore.setItem(TOKEN_KEY, data.token);
    await secureStore.setItem(DEVICE_ID_KEY, deviceId);
    return data.token;
  }

  function getToken(rejectedToken?: string): Promise<string> {
    return registrationMutex.runExclusive(async () => {
      const token = await secureStore.getItem(TOKEN_KEY);
      return token && token !== rejectedToken ? token : registerDevice();
    });
  }

  async function sendAuthorized<Result>(
    config: AxiosRequestConfig,
    token: string,
  ): Promise<Result> {
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    const { data } = await http.request<Result>({ ...config, headers });
    if (typeof data !== 'string') return data;
    throw new AppError('server_unavailable', `${config.url} returned a body that is not JSON`);
  }

  async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    if (!options.allowsPlainHttp && !/^https:\/\//i.test(baseUrl)) {
      throw new AppError('server_unavailable', `baseUrl="${baseUrl}" does not start with https://`);
    }
    try {
      const token = await getToken();
      return await sendAuthorized<Result>(config, token).catch(async (error) => {
        if (getErrorBody(error)?.code !== 'unauthorized') throw error;
        return sendAuthorized<Result>(config, await getToken(token));
      });
    } catch (error) {
      throw convertApiError(error, network.isOnline());
    }
  }

  return {
    syncCredits: () => sendRequest({ method: 'post', url: '/v1/credits/sync' }),
    listLedger: (cursor) => sendRequest({ url: '/v1/credits/ledger', params: { cursor } }),
    verifyPurchase: (data) => sendRequest({ method: 'post', url: '/v1/entitlements/verify', data }),
    submitTranslation: (data) => sendRequest({ method: 'post', url: '/v1/jobs', data }),
    submitOcr: (data) =>
      sendRequest({ method: 'post', url: '/v1/ocr', data, timeout: TRANSFER_TIMEOUT_MS }),
    submitConversion: (params, bytes) =>
      sendRequest({
        method: 'post',
        url: '/v1/convert',
        params,
        // Axios sends a view's whole buffer, so the bytes are copied into one of their own.
        data: new Uint8Array(bytes).buffer,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    getJob: (jobId) => sendRequest({ url: `/v1/jobs/${jobId}` }),
    async getJobPdf(jobId) {
      const url = `/v1/jobs/${jobId}/pdf`;
      const config = { url, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS } as const;
      return new Uint8Array(await sendRequest<ArrayBuffer>(config));
    },
    acknowledgeJob: (jobId, attempt) =>
      sendRequest({ method: 'delete', url: `/v1/jobs/${jobId}`, params: { attempt } }),
  };
}
