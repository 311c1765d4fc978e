import { expect, it } from 'vitest';
import { gridCellSchema } from './grid-cell';

it.each([
  { degrees: -35.75, expected: true },
  { degrees: 0, expected: true },
  { degrees: 1e-300, expected: false },
  { degrees: 0.25 + Number.EPSILON / 4, expected: false },
])('accepts $degrees as a coordinate of a cell: $expected', ({ degrees, expected }) => {
  expect(gridCellSchema.safeParse({ lat: degrees, lon: 0 }).success).toBe(expected);
  expect(gridCellSchema.safeParse({ lat: 0, lon: degrees }).success).toBe(expected);
});
