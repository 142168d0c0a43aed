import type { ProductId } from '../domain/credits';
import { AppError } from '../domain/errors';

export interface Product {
  productId: ProductId;
  /** As the store formats it for the user's region. */
  localizedPrice: string;
  /** In the currency's main unit. Used only to compare the plans. */
  price: number;
}

export interface Purchase {
  productId: ProductId;
  purchaseToken: string;
}

/** The app store. Each call rejects with `store_unavailable` if it cannot be reached. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  /** Rejects with `cancelled` or `purchase_failed`. */
  purchase(productId: ProductId): Promise<Purchase>;
  /** Returns the subscriptions of the user's store account. */
  restore(): Promise<Purchase[]>;
  /** Reports purchases that complete outside `purchase`, such as after a parent's approval. */
  onEntitlementChange(listener: (purchase: Purchase) => void): () => void;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new AppError('store_unavailable', 'This build has no store connection'));
}

/** The production implementation: the app ships without a billing library. */
export const unavailableBilling: BillingService = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  onEntitlementChange: () => () => undefined,
};
