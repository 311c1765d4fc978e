import { z } from 'zod';

const RECEIPT_FORMAT = /^fake:([\w-]+):(\d+):(\d+)$/;
const receiptPartsSchema = z.tuple([z.string(), z.string(), z.coerce.number(), z.coerce.number()]);

export interface FakeSubscription {
  subscriptionId: string;
  purchasedAt: number;
  expiresAt: number;
}

export function formatFakeReceipt({ subscriptionId, purchasedAt, expiresAt }: FakeSubscription): string {
  return `fake:${subscriptionId}:${purchasedAt}:${expiresAt}`;
}

export function parseFakeReceipt(receipt: string): FakeSubscription | null {
  const { data: parts } = receiptPartsSchema.safeParse(RECEIPT_FORMAT.exec(receipt));
  return parts === undefined ? null : { subscriptionId: parts[1], purchasedAt: parts[2], expiresAt: parts[3] };
}
