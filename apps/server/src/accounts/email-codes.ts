import { createHmac, randomInt } from 'node:crypto';
import {
  EMAIL_CODE_DIGIT_COUNT,
  EMAIL_CODE_LIFETIME_MINUTES,
  type EmailCodeRequest,
} from '@pressure-log/core/accounts';
import { HOUR_MS, MINUTE_MS } from '@pressure-log/core/time';
import { eq, lt, sql } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { emailCodes } from '../database/schema/accounts';
import type { BaseDependencies } from '../feature';
import { HttpError } from '../http/errors';
import { composeCodeEmail, type CodePurpose } from './code-emails';
import type { Mailer } from './mailer';

const CODE_LIFETIME_MS = EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_ATTEMPTS_PER_HOUR = 10;
const MAX_SENDS_PER_HOUR = 5;

type CodeRow = typeof emailCodes.$inferSelect;
type HourlyUsage = Pick<CodeRow, 'windowEndsAt' | 'windowAttemptCount' | 'windowSendCount'>;

interface CodeAttempt {
  purpose: CodePurpose;
  email: string;
  code: string;
}

function getHourlyUsage(row: HourlyUsage | undefined): HourlyUsage {
  if (row === undefined || row.windowEndsAt.getTime() <= Date.now()) {
    return { windowEndsAt: new Date(Date.now() + HOUR_MS), windowAttemptCount: 0, windowSendCount: 0 };
  }
  const { windowEndsAt, windowAttemptCount, windowSendCount } = row;
  return { windowEndsAt, windowAttemptCount, windowSendCount };
}

function createHourlyLimitError({ windowEndsAt }: HourlyUsage): HttpError {
  return new HttpError(429, 'email_limit_exceeded', 'The hourly limit of codes or attempts for email is used up', {
    'retry-after': String(Math.ceil((windowEndsAt.getTime() - Date.now()) / 1000)),
  });
}

/** Proves that a user receives an address's mail. It behaves the same whether or not the address has an account. */
export class EmailCodeService {
  constructor(private readonly dependencies: BaseDependencies & { mailer: Mailer | null }) {}

  /** Replaces the address's previous code. */
  async sendCode(purpose: CodePurpose, { email, language }: EmailCodeRequest): Promise<void> {
    const { clock, database, logger, mailer } = this.dependencies;
    if (mailer === null) throw new HttpError(503, 'email_unavailable', 'SMTP is not configured');
    const code = String(randomInt(10 ** EMAIL_CODE_DIGIT_COUNT)).padStart(EMAIL_CODE_DIGIT_COUNT, '0');
    const emailHmac = this.computeHmac(email);
    const newCode = {
      codeHmac: this.computeHmac(email, purpose, code),
      expiresAt: new Date(clock.getTime() + CODE_LIFETIME_MS),
      attemptCount: 0,
    };

    await database.transaction(async (transaction) => {
      const [row] = await transaction
        .insert(emailCodes)
        .values({ emailHmac, ...newCode, ...getHourlyUsage(undefined) })
        .onConflictDoUpdate({ target: emailCodes.emailHmac, set: newCode })
        .returning();
      const usage = getHourlyUsage(row);
      if (usage.windowSendCount >= MAX_SENDS_PER_HOUR || usage.windowAttemptCount >= MAX_ATTEMPTS_PER_HOUR) {
        throw createHourlyLimitError(usage);
      }
      await transaction
        .update(emailCodes)
        .set({ ...usage, windowSendCount: usage.windowSendCount + 1 })
        .where(eq(emailCodes.emailHmac, emailHmac));
    });

    try {
      await mailer.sendEmail({ to: email, ...composeCodeEmail(purpose, language, code) });
    } catch (error) {
      logger.error({ err: error }, 'Sending an email code failed');
      // Otherwise retries during an outage would block the address for an hour after it.
      await database
        .update(emailCodes)
        .set({ windowSendCount: sql`greatest(0, ${emailCodes.windowSendCount} - 1)` })
        .where(eq(emailCodes.emailHmac, emailHmac));
      throw new HttpError(503, 'email_unavailable', 'The mail server did not accept the message');
    }
  }

  /**
   * Runs `action` if the code is correct, in the transaction that checks it. The address's row stays locked, which
   * serializes concurrent guesses. The code remains valid unless `action` calls `consumeCode`.
   */
  async runWithVerifiedCode<T>(
    { purpose, email, code }: CodeAttempt,
    action: (transaction: Transaction, consumeCode: () => Promise<void>) => Promise<T>,
  ): Promise<T> {
    const { clock, database } = this.dependencies;
    const isAddressRow = eq(emailCodes.emailHmac, this.computeHmac(email));
    // A refusal is returned, because throwing would roll back the count of the failed attempt.
    const result = await database.transaction(async (transaction): Promise<T | HttpError> => {
      async function updateRow(changes: Partial<CodeRow>): Promise<void> {
        await transaction.update(emailCodes).set(changes).where(isAddressRow);
      }
      const [row] = await transaction.select().from(emailCodes).where(isAddressRow).for('update');
      const usage = getHourlyUsage(row);
      if (usage.windowAttemptCount >= MAX_ATTEMPTS_PER_HOUR) return createHourlyLimitError(usage);
      if (!row?.codeHmac || row.attemptCount >= MAX_ATTEMPTS_PER_CODE || row.expiresAt.getTime() <= clock.getTime()) {
        return new HttpError(400, 'code_expired', 'email has no valid code; request a new one');
      }
      if (row.codeHmac !== this.computeHmac(email, purpose, code)) {
        await updateRow({
          ...usage,
          attemptCount: row.attemptCount + 1,
          windowAttemptCount: usage.windowAttemptCount + 1,
        });
        return new HttpError(400, 'code_incorrect', 'code is not the latest code sent to email');
      }
      return action(transaction, () => updateRow({ codeHmac: null }));
    });
    if (result instanceof HttpError) throw result;
    return result;
  }

  async removeExpiredCodes(): Promise<void> {
    await this.dependencies.database
      .delete(emailCodes)
      .where(lt(emailCodes.windowEndsAt, new Date(Date.now() - CODE_LIFETIME_MS)));
  }

  /** The input is a JSON array, which no JWT signing input equals, so the two uses can share the secret. */
  private computeHmac(...parts: string[]): string {
    return createHmac('sha256', this.dependencies.config.jwtSecret).update(JSON.stringify(parts)).digest('hex');
  }
}
