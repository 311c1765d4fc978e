/** The phone's side of the protocol in docs/sync.md. The app can be terminated between any two of its writes. */
import { accountStateSchema } from '@pressure-log/core/accounts';
import {
  SYNC_PAGE_RECORD_COUNT,
  syncResponseSchema,
  type SyncRecord,
  type SyncResponse,
} from '@pressure-log/core/sync';
import type { Clock } from '@pressure-log/core/time';
import chunk from 'lodash/chunk';
import { hasErrorCode, type HttpClient } from '../api/http-client';
import type { RecordStore, StoredRecord } from '../storage/record-store';
import type { ValueStore } from '../storage/value-store';
import { isUploadAllowed, prepareMergedItems, selectUploadPage } from './record-changes';
import { applyAccountState, STORED_SESSION, type StoredSession } from './stored-session';
import type { TokenProvider } from './token-provider';

const SYNC_TIMEOUT_MS = 45_000;

interface SyncEngineDependencies {
  clock: Clock;
  http: HttpClient;
  tokens: TokenProvider;
  records: RecordStore;
  preferences: ValueStore;
}

export class SyncEngine {
  /** Record versions that the server has refused since launch. Automatic syncs do not send them again. */
  private rejectedRecords = new WeakSet<SyncRecord>();
  private isCancelled = false;

  constructor(private readonly dependencies: SyncEngineDependencies) {}

  /** Makes every later request and write of this instance fail, so that a reply in transit cannot refill erased data. */
  cancelSync(): void {
    this.isCancelled = true;
  }

  resetRejections(): void {
    this.rejectedRecords = new WeakSet();
  }

  /** Exchanges pages until neither side has anything to send. Calls must not overlap. */
  async runSync(): Promise<void> {
    let lastResponse: SyncResponse | undefined;
    do {
      const { isConsentPending, consentGiven, email } = this.getSession();
      // A withdrawal deletes the server's entries, so it waits until this phone has pulled all of them.
      if (isConsentPending && (consentGiven || lastResponse?.hasMore === false)) await this.sendConsent();
      // A linked phone pulls first, because another phone may have withdrawn consent. Remaining pages may acknowledge
      // pending records, so uploading resumes after the last one.
      const isUploading = lastResponse === undefined ? email === null : !lastResponse.hasMore;
      lastResponse = await this.exchangePage({ isUploading });
    } while (lastResponse.hasMore || this.getSession().isConsentPending || this.selectPage().length > 0);
    await this.updateSession((session, now) => ({ ...session, lastSyncedAt: now }));
  }

  private selectPage(): SyncRecord[] {
    const session = this.getSession();
    return selectUploadPage(
      this.dependencies.records.listItems(),
      (item) => isUploadAllowed(item, session) && !this.rejectedRecords.has(item.record),
    );
  }

  private async sendConsent(): Promise<void> {
    const { http, tokens } = this.dependencies;
    const { consentGiven, consentChangedAt, cursor } = this.getSession();
    const body = { consentGiven, consentChangedAt, cursor };
    try {
      const account = await tokens.runAuthenticated((accessToken) => {
        this.throwIfCancelled();
        return http.requestJson({ method: 'PUT', path: '/account/consent', body, accessToken }, accountStateSchema);
      });
      await this.updateSession((session, now) =>
        applyAccountState(
          { ...session, isConsentPending: session.consentChangedAt !== consentChangedAt },
          account,
          now,
        ),
      );
    } catch (error) {
      // Another phone has just pushed. The withdrawal stays pending and is sent again after the next pull.
      if (!hasErrorCode(error, 'cursor_outdated')) throw error;
    }
  }

  private async exchangePage({ isUploading }: { isUploading: boolean }): Promise<SyncResponse> {
    const { http, tokens, records } = this.dependencies;
    const { cursor } = this.getSession();
    let sentRecords: SyncRecord[] = [];
    const response = await tokens.runAuthenticated((accessToken) => {
      // Selected per attempt, because the user can withdraw consent during a token refresh.
      sentRecords = isUploading ? this.selectPage() : [];
      const body = { cursor, records: sentRecords };
      return http.requestJson(
        { method: 'POST', path: '/sync', body, accessToken, timeoutMs: SYNC_TIMEOUT_MS },
        syncResponseSchema,
      );
    });

    const isNewEpoch = response.cursor.epoch !== cursor?.epoch;
    // Records and cursor are separate writes. An interruption between them must cause a full comparison: with an
    // outdated cursor, a server restore could lose acknowledged records undetected.
    const changesRecords = isNewEpoch || response.records.length > 0;
    await this.updateSession((session, now) =>
      applyAccountState({ ...session, cursor: changesRecords ? null : cursor }, response.account, now),
    );
    if (isNewEpoch) await this.markAllPending();
    await this.writeItems(() => prepareMergedItems(records, response));
    await this.markRejected(sentRecords, response.rejections);
    await this.updateSession((session) => ({ ...session, cursor: response.cursor }));
    return response;
  }

  /** Writes in batches, so that a write by the user waits for at most one of them. */
  private async markAllPending(): Promise<void> {
    const { records } = this.dependencies;
    this.resetRejections();
    const acknowledgedIds = records.listItems().flatMap((item) => (item.pendingSync ? [] : item.record.id));
    for (const ids of chunk(acknowledgedIds, SYNC_PAGE_RECORD_COUNT)) {
      await this.writeItems(() => ids.map((id) => ({ ...records.findItem(id)!, pendingSync: true })));
    }
  }

  private markRejected(sentRecords: SyncRecord[], rejections: SyncResponse['rejections']): Promise<void> {
    return this.writeItems(() =>
      rejections.flatMap(({ index, code }) => {
        const record = sentRecords[index]!;
        const item = this.dependencies.records.findItem(record.id);
        const isEditedSinceSent = item?.record !== record;
        // Missing consent is a state of the account, which the same response reports, not a fault of the record.
        if (code === 'consent_required' || isEditedSinceSent) return [];
        this.rejectedRecords.add(record);
        return { ...item, pendingSync: true, rejectionCode: code };
      }),
    );
  }

  private getSession(): StoredSession {
    this.throwIfCancelled();
    return this.dependencies.preferences.getValue(STORED_SESSION);
  }

  private updateSession(getNextSession: (session: StoredSession, now: number) => StoredSession): Promise<void> {
    const { preferences, clock } = this.dependencies;
    return preferences.updateValue(STORED_SESSION, () => getNextSession(this.getSession(), clock.getTime()));
  }

  private writeItems(prepareItems: () => StoredRecord[]): Promise<void> {
    return this.dependencies.records.writeItems(() => {
      this.throwIfCancelled();
      return prepareItems();
    });
  }

  private throwIfCancelled(): void {
    if (this.isCancelled) throw new Error('The sync was cancelled because local data is being erased');
  }
}
