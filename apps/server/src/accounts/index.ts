import type { AccountMergeHandler, AdapterContext, FeatureContext, ServerFeature } from '../feature';
import { removeIdleAccounts } from './account-deletion';
import { registerAccountRoutes } from './account-routes';
import { registerDeletionPage } from './deletion-page';
import { EmailCodeService } from './email-codes';
import { registerEmailLinkingRoutes } from './email-linking';
import type { Mailer } from './mailer';
import { createSmtpMailer } from './smtp-mailer';

export { lockAccount, toAccountState } from './account-state';
export { createAuthenticator, createUnauthorizedError, type Caller } from './authenticator';
export type { Email } from './mailer';

export interface AccountsDependencies {
  /** Null if SMTP is not configured. */
  mailer: Mailer | null;
}

export function createAccountsAdapters(context: AdapterContext): AccountsDependencies {
  return { mailer: createSmtpMailer(context) };
}

export function createAccountsFeature(
  context: FeatureContext & AccountsDependencies,
  mergeHandlers: AccountMergeHandler[],
): ServerFeature {
  const emailCodeService = new EmailCodeService(context);
  return {
    async registerRoutes(app) {
      registerAccountRoutes(app, context);
      registerEmailLinkingRoutes(app, { ...context, emailCodeService, mergeHandlers });
      await registerDeletionPage(app, context.config, emailCodeService);
    },
    recurringTasks: [
      { name: 'remove-idle-accounts', cronPattern: '43 3 * * *', run: (signal) => removeIdleAccounts(context, signal) },
      { name: 'remove-expired-codes', cronPattern: '47 * * * *', run: () => emailCodeService.removeExpiredCodes() },
    ],
  };
}
