/** A purchase is stored before the server is asked, and stays stored until the server answers. */
import { Mutex } from 'async-mutex';

import type { ProductId } from '../../domain/credits';
import { AppError, hasErrorCode } from '../../domain/errors';
import type { BillingService, Purchase } from '../../services/billing';
import type { WorkflowContext } from '../context';
import { scheduleRetry } from '../jobs/scheduleRetry';
import { ignoreConnectionError, syncCredits, updateCredits } from './syncCredits';

/** `pending` is a purchase that the server has not confirmed yet. */
type PurchaseOutcome = 'active' | 'pending' | 'none';

/** A purchase token gives access to the subscription, so it is kept in the secure store. */
const PENDING_PURCHASES_KEY = 'pendingPurchases';

const pendingPurchasesMutex = new Mutex();

export async function listPendingPurchases(context: WorkflowContext): Promise<Purchase[]> {
  return JSON.parse((await context.secureStore.getItem(PENDING_PURCHASES_KEY)) ?? '[]');
}

function setPending(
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

async function verifyPendingPurchases(context: WorkflowContext): Promise<PurchaseOutcome> {
  let outcome: PurchaseOutcome = 'none';
  for (const purchase of await listPendingPurchases(context)) {
    try {
      const credits = await updateCredits(context, () => context.api.verifyPurchase(purchase));
      if (credits.plan !== 'free') outcome = 'active';
    } catch (error) {
      if (!hasErrorCode(error, 'purchase_failed')) {
        scheduleRetry(context, 'purchases', () => verifyPendingPurchases(context));
        return 'pending';
      }
    }
    await setPending(context, purchase, false);
  }
  return outcome;
}

async function submitPurchases(
  context: WorkflowContext,
  purchases: Purchase[],
): Promise<PurchaseOutcome> {
  for (const purchase of purchases) await setPending(context, purchase, true);
  return verifyPendingPurchases(context);
}

/** Rejects with `cancelled`, `purchase_failed` or `store_unavailable`. */
export async function purchaseProduct(
  context: WorkflowContext,
  billing: BillingService,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const purchase = await billing.purchase(productId);
  const outcome = await submitPurchases(context, [purchase]);
  if (outcome !== 'none') return outcome;
  // A background verification may have taken the purchase first.
  if ((await syncCredits(context)).plan !== 'free') return 'active';
  throw new AppError(
    'purchase_failed',
    `The server rejected the purchase of productId=${productId}`,
  );
}

export async function restorePurchases(
  context: WorkflowContext,
  billing: BillingService,
): Promise<PurchaseOutcome> {
  return submitPurchases(context, await billing.restore());
}

/** Verifies the purchases that the store reports on its own. It runs for the app's lifetime. */
export function watchPurchases(context: WorkflowContext, billing: BillingService): void {
  billing.onEntitlementChange((purchase) => {
    submitPurchases(context, [purchase]).catch(console.error);
  });
}

export async function resumeCredits(context: WorkflowContext): Promise<void> {
  await verifyPendingPurchases(context);
  await syncCredits(context).catch(ignoreConnectionError);
}
