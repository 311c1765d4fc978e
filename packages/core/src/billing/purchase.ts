import { z } from 'zod';
import { createTextSchema, idSchema } from '../schema';

const MAX_RECEIPT_LENGTH = 20_000;

export const STORES = ['app-store', 'google-play'] as const;
export type Store = (typeof STORES)[number];

export const PLAN_IDS = ['yearly', 'weekly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The subscription products of both stores. Prices and trials are defined in the stores. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  yearly: 'pressurelog.pro.yearly',
  weekly: 'pressurelog.pro.weekly',
};

export function isProProduct(productId: string | undefined): boolean {
  return PLAN_IDS.some((planId) => PRODUCT_IDS[planId] === productId);
}

export const purchaserSchema = z.object({ accountId: idSchema.describe('The ID to attach to a purchase') });

export const purchaseRequestSchema = z.strictObject({
  receipt: createTextSchema(MAX_RECEIPT_LENGTH)
    .min(1)
    .describe('An App Store signed transaction or a Google Play purchase token'),
  allowsTransfer: z.boolean().describe('Whether to move the subscription from another account'),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const purchaseResponseSchema = z.object({ isPro: z.boolean() });
