import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { FakeBilling } from '../../../dev/billing/fakeBilling';
import { InMemoryServer } from '../../../dev/in-memory-server/inMemoryServer';
import { MemoryNetworkMonitor } from '../../../dev/memory/memoryServices';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { AppError } from '../../domain/errors';
import { unavailableBilling } from '../../services/billing';
import { getCreditState, saveCreditState } from '../../storage/creditRepository';
import type { WorkflowContext } from '../context';
import {
  listPendingPurchases,
  purchaseProduct,
  restorePurchases,
  resumeCredits,
  watchPurchases,
} from './purchases';

let server: InMemoryServer;
let billing: FakeBilling;
let network: MemoryNetworkMonitor;
let context: WorkflowContext;

async function getPlan(): Promise<string> {
  return (await context.database.read(getCreditState)).plan;
}

beforeEach(async () => {
  server = new InMemoryServer('free');
  billing = new FakeBilling(randomUUID);
  network = new MemoryNetworkMonitor();
  context = await createNodeWorkflowContext({ api: server, network });
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

describe('purchaseProduct', () => {
  it('activates the plan', async () => {
    expect(await purchaseProduct(context, billing, 'pro_yearly')).toBe('active');
    expect(await getPlan()).toBe('pro_yearly');
  });

  it('verifies a purchase after a restart if the server was unreachable', async () => {
    server.isReachable = false;
    network.setOnline(false);
    expect(await purchaseProduct(context, billing, 'pro_monthly')).toBe('pending');
    await resumeCredits(context);
    expect(await getPlan()).toBe('free');

    server.isReachable = true;
    context = await createNodeWorkflowContext(context);
    await resumeCredits(context);
    expect(await getPlan()).toBe('pro_monthly');
    expect(await listPendingPurchases(context)).toEqual([]);
  });

  it('pays once on a double tap', async () => {
    await Promise.all([1, 2].map(() => purchaseProduct(context, billing, 'pro_yearly')));
    expect(billing.purchases).toHaveLength(1);
  });

  it('activates the plan even if the purchase cannot be stored', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => undefined);
    vi.spyOn(context.secureStore, 'setItem').mockRejectedValue(new Error('The keychain is locked'));
    expect(await purchaseProduct(context, billing, 'pro_yearly')).toBe('active');
  });

  it('is not blocked by an earlier purchase that cannot be verified', async () => {
    network.setOnline(false);
    const verifyPurchase = server.verifyPurchase.bind(server);
    vi.spyOn(server, 'verifyPurchase').mockImplementation(async (purchase) => {
      if (purchase.productId === 'pro_yearly') return verifyPurchase(purchase);
      throw new AppError('server_unavailable', 'The verifier failed');
    });
    await purchaseProduct(context, billing, 'pro_monthly');
    expect(await purchaseProduct(context, billing, 'pro_yearly')).toBe('active');
  });

  it('rejects with store_unavailable in the production build', async () => {
    await expect(purchaseProduct(context, unavailableBilling, 'pro_yearly')).rejects.toMatchObject({
      code: 'store_unavailable',
    });
  });
});

describe('restorePurchases', () => {
  it('activates a subscription of the store account', async () => {
    await billing.purchase('pro_yearly');
    expect(await restorePurchases(context, billing)).toBe('active');
  });

  it('drops a token that the server rejects', async () => {
    billing.purchases = [{ productId: 'pro_yearly', purchaseToken: 'unknown' }];
    expect(await restorePurchases(context, billing)).toBe('none');
    expect(await listPendingPurchases(context)).toEqual([]);
  });
});

describe('watchPurchases', () => {
  it('verifies a purchase that completes outside the app', async () => {
    watchPurchases(context, billing);
    billing.deliverPurchase('pro_monthly');
    await vi.waitFor(async () => expect(await getPlan()).toBe('pro_monthly'));
  });
});

describe('resumeCredits', () => {
  it('restores the subscription after the device was registered again', async () => {
    await purchaseProduct(context, billing, 'pro_yearly');
    context = await createNodeWorkflowContext({ ...context, api: new InMemoryServer('free') });
    await resumeCredits(context);
    expect(await getPlan()).toBe('pro_yearly');
  });
});

describe('the cached plan', () => {
  async function cacheProPlan(syncedAt: string, expiresAt: string): Promise<void> {
    const state = { ...(await new InMemoryServer('pro_monthly').syncCredits()), expiresAt };
    vi.setSystemTime(syncedAt);
    await context.database.write((session) => saveCreditState(session, state));
  }

  it.each([
    ['2025-02-16', 'pro_monthly'],
    ['2025-02-18', 'free'],
  ])('on %s, after an expiry on 1 February, is %s', async (now, expectedPlan) => {
    await cacheProPlan('2025-01-10', '2025-02-01T00:00:00Z');
    vi.setSystemTime(now);
    expect(await getPlan()).toBe(expectedPlan);
  });

  it('stays Pro after a sync when the clock of the device is far ahead', async () => {
    await cacheProPlan('2030-01-10', '2025-02-01T00:00:00Z');
    expect(await getPlan()).toBe('pro_monthly');
  });
});
