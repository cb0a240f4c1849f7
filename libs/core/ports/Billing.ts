import type { Entitlement } from '../../common/records/settings';

export interface Product {
  productId: string;
  price: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export type Ownership = Omit<Entitlement, 'checkedAt'>;

/** Every call rejects when the store cannot answer. */
export interface Billing {
  products(): Promise<Product[]>;
  buy(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<Ownership>;
  entitlement(): Promise<Ownership>;
}
