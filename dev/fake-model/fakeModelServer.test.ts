import { afterEach, beforeEach, expect, it } from 'vitest';

import type { ModelBehavior } from './behavior';
import { startFakeModel, type FakeModel } from './fakeModelServer';

let model: FakeModel;

beforeEach(async () => {
  model = await startFakeModel();
});
afterEach(() => model.stop());

function postJson(path: string, body: object): Promise<Response> {
  return fetch(model.url + path, { method: 'POST', body: JSON.stringify(body) });
}

async function postBehavior(behavior: ModelBehavior): Promise<void> {
  await postJson('/behavior', behavior);
}

function requestTranslation(...texts: string[]): Promise<Response> {
  const segments = texts.map((text, index) => ({ id: `s${index}`, text }));
  const content = JSON.stringify({ targetLanguage: 'es', segments });
  return postJson('/v1/chat/completions', { messages: [{ content: '' }, { content }] });
}

async function readSegments(response: Promise<Response>): Promise<object[]> {
  const completion = await (await response).json();
  return JSON.parse(completion.choices[0].message.content).segments;
}

it('alters a date on command', async () => {
  await postBehavior({ altersDates: true });
  const segments = await readSegments(requestTranslation('12/03/2024'));
  expect(segments).toEqual([{ id: 's0', text: '12/04/2024' }]);
});

it('drops a segment on command', async () => {
  await postBehavior({ dropsSegmentContaining: 'list' });
  const segments = await readSegments(requestTranslation('Message list', '7'));
  expect(segments).toEqual([{ id: 's1', text: '7' }]);
});

it('fails on command', async () => {
  await postBehavior({ failsWithStatus: 503 });
  expect((await requestTranslation('Hello')).status).toBe(503);
});

it('answers a stalled request with the next behavior', async () => {
  await postBehavior({ stallsAfterRequestCount: 1 });
  const responses = [requestTranslation('One'), requestTranslation('Two')];
  await Promise.race(responses);
  await postBehavior({ failsWithStatus: 500 });
  const statuses = (await Promise.all(responses)).map((response) => response.status);
  expect(statuses.sort()).toEqual([200, 500]);
});
