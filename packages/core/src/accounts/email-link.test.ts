import { expect, it } from 'vitest';
import { emailCodeSchema, emailSchema } from './email-link';

it.each([
  { text: ' Ada.L+diary@Example.COM\n', expected: 'ada.l+diary@example.com' },
  { text: 'ｈａｎａ＠ｅｘａｍｐｌｅ．ｊｐ\u3000', expected: 'hana@example.jp' },
  { text: "o'brien@example.co.uk", expected: "o'brien@example.co.uk" },
  { text: 'ada@example', expected: undefined },
  { text: 'ada@example.com, bob@example.com', expected: undefined },
  { text: 'ada@example.com\r\nBcc: bob@example.com', expected: undefined },
])('parses the address $text as $expected', ({ text, expected }) => {
  expect(emailSchema.safeParse(text).data).toBe(expected);
});

it.each([
  { text: ' 0123 4567\n', expected: '01234567' },
  { text: '０１２３－４５６７', expected: '01234567' },
  { text: '0123456', expected: undefined },
  { text: '0123456x', expected: undefined },
])('parses the code $text as $expected', ({ text, expected }) => {
  expect(emailCodeSchema.safeParse(text).data).toBe(expected);
});
