import { randomUUID } from 'node:crypto';

import { test as base } from '@playwright/test';

import { getDatabaseUrl, startBackend, type Backend } from '../../dev/scripts/backend';

/** A short lease lets a restarted server settle an interrupted job within a test. */
const SERVER_ENVIRONMENT = { LEASE_SECONDS: '5' };

/** Each worker has the real server, with a database of its own. Each test is a fresh install. */
export const test = base.extend<object, { backend: Backend }>({
  backend: [
    async ({ browserName }, provide) => {
      const databaseUrl = getDatabaseUrl(`twinleaf_${browserName}_${randomUUID().slice(0, 8)}`);
      const backend = await startBackend({ databaseUrl, environment: SERVER_ENVIRONMENT });
      await provide(backend);
      await backend.stop();
      await backend.dropDatabase();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  page: async ({ page, backend }, provide) => {
    await page.addInitScript(
      (apiUrl) => localStorage.setItem('apiBaseUrl', apiUrl),
      backend.apiUrl,
    );
    // With PREVIEW_URL, Metro would reload the page whenever a source file is saved.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    page.on('pageerror', (error) => console.error(error));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().includes('Failed to load resource'))
        console.error(message.text());
    });
    await provide(page);
  },
});

export { expect } from '@playwright/test';
