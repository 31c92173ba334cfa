export const PURCHASE_RESULTS = ["success", "cancelled", "pending", "failed"] as const;

export type PurchaseResult = (typeof PURCHASE_RESULTS)[number];

export type Entitlement = { proActive: boolean; productId: string; verifiedAt: string | null };

export type Billing = {
  readonly productId: string;
  /** Rejects when the store cannot be reached. */
  getProduct: () => Promise<{ productId: string; localizedPrice: string }>;
  buy: () => Promise<PurchaseResult>;
  restore: () => Promise<PurchaseResult>;
  /** Rejects when the store gives no definite answer, as on a boat that is offline. */
  currentEntitlement: () => Promise<Entitlement>;
};

export function entitlementNow(productId: string, proActive: boolean): Entitlement {
  return { proActive, productId, verifiedAt: new Date().toISOString() };
}
