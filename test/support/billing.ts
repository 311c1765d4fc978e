import { eq } from 'drizzle-orm';
import { accounts } from '../../apps/server/src/database/schema/accounts';

/** Creates an account that sends receipts of `store` to a server from `startTestServer`. */
export async function createPurchaser(server, store) {
  const { accountId, accessToken } = await server.createAccount();
  return {
    accountId,
    accessToken,
    sendReceipt: async (receipt, { allowsTransfer = true } = {}) =>
      server.sendRequest('POST', `/billing/${store}/purchases`, {
        accessToken,
        body: { receipt: await receipt, allowsTransfer },
      }),
    async readProExpiry() {
      const [account] = await server.database.select().from(accounts).where(eq(accounts.id, accountId));
      return account.proExpiresAt?.getTime() ?? null;
    },
  };
}
