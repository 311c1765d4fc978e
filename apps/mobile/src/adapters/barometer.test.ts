import { expect, it } from 'vitest';
import { createBarometer } from './barometer';

it.each([
  { scenario: 'a sample', readHectopascals: async () => 1008.4567, expected: 10085 },
  { scenario: 'a sample at altitude', readHectopascals: async () => 640.04, expected: 6400 },
  { scenario: 'no sample on Android', readHectopascals: async () => null, expected: null },
  { scenario: 'no sample on iOS', readHectopascals: async () => undefined, expected: null },
  { scenario: 'an implausible sample', readHectopascals: async () => 0, expected: null },
  { scenario: 'a native error', readHectopascals: () => Promise.reject(new Error('failed')), expected: null },
])('returns $expected for $scenario', async ({ readHectopascals, expected }) => {
  expect(await createBarometer({ readHectopascals }).readPressureTenths()).toBe(expected);
});
