import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { FakeBilling } from '../../../dev/billing/fakeBilling';
import { InMemoryServer } from '../../../dev/in-memory-server/inMemoryServer';
import { MemoryNetworkMonitor } from '../../../dev/memory/memoryServices';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { unavailableBilling } from '../../services/billing';
import { getCreditState } from '../../storage/creditRepository';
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
