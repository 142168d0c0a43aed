/** The real server process with PostgreSQL and the fake model. */
import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import type { components } from '../../src/api/generated/schema';
import { getDatabaseUrl, startBackend, type Backend } from './backend';

type Job = components['schemas']['Job'];

const WAIT_OPTIONS = { timeout: 100_000, interval: 100 };

let backend: Backend;
let token = '';

async function callApi(method: string, path: string, body?: object) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
  const response = await fetch(backend.apiUrl + path, {
    method,
    headers,
    body: body && JSON.stringify(body),
  });
  return response.json();
}

function pollUntil(jobId: string, isExpected: (job: Job) => boolean): Promise<Job> {
  return vi.waitUntil(async () => {
    const job: Job = await callApi('GET', `/v1/jobs/${jobId}`);
    return isExpected(job) && job;
  }, WAIT_OPTIONS);
}

function waitForJob(jobId: string): Promise<Job> {
  return pollUntil(jobId, (job) => job.status !== 'running');
}

beforeAll(async () => {
  backend = await startBackend({ databaseUrl: getDatabaseUrl(`twinleaf_test_${process.pid}`) });
  ({ token } = await callApi('POST', '/v1/devices', { deviceId: randomUUID() }));
  const purchase = { purchaseToken: 'dev:pro_yearly:1', productId: 'pro_yearly' };
  await callApi('POST', '/v1/entitlements/verify', purchase);
});

afterAll(async () => {
  await backend.stop();
  await backend.dropDatabase();
});

it('refunds the rest of a job whose server was killed, and finishes it on retry', async () => {
  const jobId = randomUUID();
  const blocks = ['a', 'b', 'c'].map((id) => ({
    id,
    kind: 'paragraph',
    text: 'word '.repeat(600),
  }));
  const settings = { sourceLang: 'en', targetLang: 'es', mode: 'standard', maxOpsCharged: 3 };
  const request = { jobId, blocks, ...settings };
  backend.fakeModel.setBehavior({ stallsAfterRequestCount: 1 });
  await callApi('POST', '/v1/jobs', { ...request, attempt: 1 });
  await pollUntil(jobId, (job) => job.chunks.some((chunk) => chunk.status === 'done'));

  await backend.killServer();
  await backend.restartServer();
  await callApi('POST', '/dev/clock', { now: new Date(Date.now() + 60_000) });
  expect(await waitForJob(jobId)).toMatchObject({ status: 'partial', opsCharged: 1 });

  backend.fakeModel.setBehavior({});
  await callApi('POST', '/v1/jobs', { ...request, attempt: 2 });
  expect(await waitForJob(jobId)).toMatchObject({ status: 'done', opsCharged: 3 });
});

it('reads a page image through cloud OCR', async () => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <text x="100" y="200" font-family="sans-serif" font-size="48">Payment is due today</text>
  </svg>`;
  const image = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png().toBuffer();
  const jobId = randomUUID();
  const pages = [{ id: 'page', mimeType: 'image/png', imageBase64: image.toString('base64') }];
  const request = { jobId, attempt: 1, maxOpsCharged: 1, sourceLang: 'en', pages };
  await callApi('POST', '/v1/ocr', request);
  const { chunks } = await waitForJob(jobId);
  expect(chunks[0].pages[0].blocks).toMatchObject([{ text: 'Payment is due today' }]);
});
