/** A purchase is stored before the server is asked, and stays stored until the server answers. */
import { Mutex } from 'async-mutex';

import type { ProductId } from '../../domain/credits';
import { AppError, hasErrorCode } from '../../domain/errors';
import type { BillingService, Purchase } from '../../services/billing';
import { getCreditState } from '../../storage/creditRepository';
import type { WorkflowContext } from '../context';
import { scheduleRetry } from '../jobs/scheduleRetry';
import { refreshCredits, updateCredits } from './syncCredits';

/** `pending` is a purchase that the server has not confirmed yet. */
type PurchaseOutcome = 'active' | 'pending' | 'none';

/** A purchase token gives access to the subscription, so it is kept in the secure store. */
const PENDING_PURCHASES_KEY = 'pendingPurchases';
const ACTIVE_PURCHASE_KEY = 'activePurchase';

const pendingPurchasesMutex = new Mutex();
const checkoutsByContext = new WeakMap<WorkflowContext, Promise<PurchaseOutcome>>();

export async function listPendingPurchases(context: WorkflowContext): Promise<Purchase[]> {
  return JSON.parse((await context.secureStore.getItem(PENDING_PURCHASES_KEY)) ?? '[]');
}

function setPurchasePending(
  context: WorkflowContext,
  purchase: Purchase,
  isPending: boolean,
): Promise<void> {
  return pendingPurchasesMutex.runExclusive(async () => {
    const others = (await listPendingPurchases(context)).filter(
      ({ purchaseToken }) => purchaseToken !== purchase.purchaseToken,
    );
    const purchases = isPending ? [...others, purchase] : others;
    await context.secureStore.setItem(PENDING_PURCHASES_KEY, JSON.stringify(purchases));
  });
}

function setActivePurchase(context: WorkflowContext, purchase: Purchase | null): Promise<void> {
  return context.secureStore.setItem(ACTIVE_PURCHASE_KEY, JSON.stringify(purchase));
}

async function verifyPurchase(
  context: WorkflowContext,
  purchase: Purchase,
): Promise<PurchaseOutcome> {
  try {
    const credits = await updateCredits(context, () => context.api.verifyPurchase(purchase));
    return credits.plan === 'free' ? 'none' : 'active';
  } catch (error) {
    return hasErrorCode(error, 'purchase_failed') ? 'none' : 'pending';
  }
}

/** The user has paid, so a failure of the secure store does not stop the verification. */
async function submitPurchase(
  context: WorkflowContext,
  purchase: Purchase,
): Promise<PurchaseOutcome> {
  await setPurchasePending(context, purchase, true).catch(console.error);
  const outcome = await verifyPurchase(context, purchase);
  if (outcome === 'pending') {
    scheduleRetry(context, purchase.purchaseToken, () => submitPurchase(context, purchase));
    return outcome;
  }
  if (outcome === 'active') await setActivePurchase(context, purchase).catch(console.error);
  await setPurchasePending(context, purchase, false).catch(console.error);
  return outcome;
}

async function submitPurchases(
  context: WorkflowContext,
  purchases: Purchase[],
): Promise<PurchaseOutcome> {
  const outcomes = await Promise.all(
    purchases.map((purchase) => submitPurchase(context, purchase)),
  );
  if (outcomes.includes('active')) return 'active';
  return outcomes.includes('pending') ? 'pending' : 'none';
}

async function runCheckout(
  context: WorkflowContext,
  billing: BillingService,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const outcome = await submitPurchase(context, await billing.purchase(productId));
  if (outcome !== 'none') return outcome;
  const message = `The server rejected the purchase of productId=${productId}`;
  throw new AppError('purchase_failed', message);
}

/**
 * Rejects with `cancelled`, `purchase_failed` or `store_unavailable`. Concurrent calls share one
 * purchase.
 */
export function purchaseProduct(
  context: WorkflowContext,
  billing: BillingService,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const checkout =
    checkoutsByContext.get(context) ??
    runCheckout(context, billing, productId).finally(() => checkoutsByContext.delete(context));
  checkoutsByContext.set(context, checkout);
  return checkout;
}

export async function restorePurchases(
  context: WorkflowContext,
  billing: BillingService,
): Promise<PurchaseOutcome> {
  return submitPurchases(context, await billing.restore());
}

/** Verifies the purchases that the store reports on its own. It runs for the app's lifetime. */
export function watchPurchases(context: WorkflowContext, billing: BillingService): void {
  billing.onEntitlementChange((purchase) => void submitPurchase(context, purchase));
}

/** After a lost or rejected token the app registers as a new device, which has no subscription. */
async function reattachSubscription(context: WorkflowContext): Promise<void> {
  const { entitlementState } = await context.database.read(getCreditState);
  const purchase = JSON.parse((await context.secureStore.getItem(ACTIVE_PURCHASE_KEY)) ?? 'null');
  if (!purchase || entitlementState !== null) return;
  if ((await submitPurchase(context, purchase)) === 'none') await setActivePurchase(context, null);
}

export async function resumeCredits(context: WorkflowContext): Promise<void> {
  await submitPurchases(context, await listPendingPurchases(context));
  await refreshCredits(context);
  await reattachSubscription(context);
}
