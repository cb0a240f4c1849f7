import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type StoreProduct = {
  productId: string;
  /** As the store formats it, with its currency. */
  price: string;
};

export type StoreSubscription = {
  productId: string;
  /** Milliseconds since 1970. Play gives none. */
  expiresAt?: number;
};

/** Auto-renewing subscriptions. Every call rejects when the store fails. */
export interface Spec extends TurboModule {
  products(productIds: string[]): Promise<StoreProduct[]>;
  /** Resolves to `purchased`, `pending` or `cancelled`. */
  purchase(productId: string): Promise<string>;
  /** The paid subscriptions in force, each finished or acknowledged. Never prompts. */
  owned(): Promise<StoreSubscription[]>;
  /** Asks the store for the account's purchases. May prompt for sign-in. */
  sync(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('IbkarBilling');
