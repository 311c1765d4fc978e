import { z } from 'zod';
import { LANGUAGES } from '../settings';

/** An anonymous user is asked to link an email address from this number of entries. */
export const EMAIL_PROMPT_ENTRY_COUNT = 10;
export const EMAIL_CODE_DIGIT_COUNT = 8;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

/** Japanese keyboards type U+FF01 to U+FF5E in place of ASCII. */
function toHalfWidth(text: string): string {
  return text.replace(/[\uFF01-\uFF5E]/g, (character) => String.fromCharCode(character.charCodeAt(0) - 0xfee0));
}

export const emailSchema = z
  .string()
  .overwrite(toHalfWidth)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .regex(z.regexes.html5Email, { error: 'Expected an email address', abort: true })
  .regex(/\.[^.@]{2,}$/, 'Expected a top-level domain');

export const emailCodeSchema = z
  .string()
  .overwrite((text) => toHalfWidth(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_DIGIT_COUNT}}$`), `Expected ${EMAIL_CODE_DIGIT_COUNT} digits`);

export const emailCodeRequestSchema = z.strictObject({ email: emailSchema, language: z.enum(LANGUAGES).default('en') });
export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;

export const emailLinkRequestSchema = z.strictObject({
  email: emailSchema,
  code: emailCodeSchema,
  isMergeConfirmed: z.boolean().default(false),
});
export type EmailLinkRequest = z.infer<typeof emailLinkRequestSchema>;

export const emailLinkResultSchema = z.object({
  /** `confirmationRequired`: the address has another account. Nothing has changed, and the code is still valid. */
  status: z.enum(['linked', 'confirmationRequired']),
  /** The consent of the linked account, or of the account that the merge would produce. */
  consentGiven: z.boolean(),
});
export type EmailLinkResult = z.infer<typeof emailLinkResultSchema>;
