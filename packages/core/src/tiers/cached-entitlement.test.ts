import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../time';
import { isCachedEntitlementActive } from './cached-entitlement';

const confirmedAt = Date.parse('2027-01-13T17:00:00Z');
const entitlement = { isPro: true, proExpiresAt: confirmedAt + DAY_MS, confirmedAt };

describe('isCachedEntitlementActive', () => {
  it.each([
    { scenario: '7 days after confirmation, past the expiry', ageMs: 7 * DAY_MS, expected: true },
    { scenario: 'more than 7 days after confirmation', ageMs: 7 * DAY_MS + 1, expected: false },
    { scenario: 'with the clock set back by 8 days', ageMs: -8 * DAY_MS, expected: false },
  ])('returns $expected $scenario', ({ ageMs, expected }) => {
    expect(isCachedEntitlementActive(entitlement, confirmedAt + ageMs)).toBe(expected);
  });

  it('returns false without a confirmation of Pro', () => {
    expect(isCachedEntitlementActive(null, confirmedAt)).toBe(false);
    expect(isCachedEntitlementActive({ ...entitlement, isPro: false }, confirmedAt)).toBe(false);
  });
});
