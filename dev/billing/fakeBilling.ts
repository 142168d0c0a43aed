import type { ProductId } from '../../src/domain/credits';
import { AppError } from '../../src/domain/errors';
import type { BillingService, Product, Purchase } from '../../src/services/billing';

export type BillingOutcome = 'succeed' | 'cancel' | 'fail' | 'unavailable';

const PRICES_IN_EUROS: Record<ProductId, number> = { pro_monthly: 7.99, pro_yearly: 59.99 };

/** Issues the tokens that the server's dev entry accepts. */
export class FakeBilling implements BillingService {
  outcome: BillingOutcome = 'succeed';
  /** How long the store takes to answer. */
  delayMs = 0;
  /** What `restore` returns. */
  purchases: Purchase[] = [];
  private readonly listeners = new Set<(purchase: Purchase) => void>();

  constructor(private readonly createId: () => string) {}

  async getProducts(): Promise<Product[]> {
    await this.contactStore();
    const formatter = new Intl.NumberFormat(undefined, { style: 'currency', currency: 'EUR' });
    return (['pro_monthly', 'pro_yearly'] as const).map((productId) => {
      const price = PRICES_IN_EUROS[productId];
      return { productId, price, localizedPrice: formatter.format(price) };
    });
  }

  async purchase(productId: ProductId): Promise<Purchase> {
    await this.contactStore();
    if (this.outcome === 'cancel') throw new AppError('cancelled', 'outcome=cancel');
    if (this.outcome === 'fail') throw new AppError('purchase_failed', 'outcome=fail');
    return this.addPurchase(productId);
  }

  async restore(): Promise<Purchase[]> {
    await this.contactStore();
    return this.purchases;
  }

  onEntitlementChange(listener: (purchase: Purchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Simulates a purchase that completes outside the app. */
  deliverPurchase(productId: ProductId): void {
    const purchase = this.addPurchase(productId);
    this.listeners.forEach((listener) => listener(purchase));
  }

  private addPurchase(productId: ProductId): Purchase {
    const purchase = { productId, purchaseToken: `dev:${productId}:${this.createId()}` };
    this.purchases = [...this.purchases, purchase];
    return purchase;
  }

  private async contactStore(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.outcome === 'unavailable') {
      throw new AppError('store_unavailable', 'outcome=unavailable');
    }
  }
}
