import type { AccountMergeHandler, AdapterContext, FeatureContext, ServerFeature } from '../feature';
import { removeIdleAccounts } from './account-deletion';
import { registerAccountRoutes } from './account-routes';
import type { Mailer } from './mailer';

export { lockAccount, toAccountState } from './account-state';
export { createAuthenticator, createUnauthorizedError } from './authenticator';
export type { Email } from './mailer';

export interface AccountsDependencies {
  /** Null if SMTP is not configured. */
  mailer: Mailer | null;
}

export function createAccountsAdapters(_context: AdapterContext): AccountsDependencies {
  return { mailer: null };
}

export function createAccountsFeature(
  context: FeatureContext & AccountsDependencies,
  _mergeHandlers: AccountMergeHandler[],
): ServerFeature {
  return {
    registerRoutes(app) {
      registerAccountRoutes(app, context);
    },
    recurringTasks: [
      { name: 'remove-idle-accounts', cronPattern: '43 3 * * *', run: (signal) => removeIdleAccounts(context, signal) },
    ],
  };
}
