import {
  canUndoLog,
  createEntryFields,
  findUnloggedYesterdayInstant,
  type Entry,
  type EntryFields,
  type Face,
} from '@pressure-log/core/entries';
import { syncRecordSchema } from '@pressure-log/core/sync';
import { MINUTE_MS } from '@pressure-log/core/time';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../../services/services';
import { findCachedEntryPressure } from '../../weather/forecast';

const DOUBLE_TAP_INTERVAL_MS = 700;
/** Long enough for someone in pain to put the phone down before adding details. */
const CONFIRMATION_DURATION_MS = 5 * MINUTE_MS;

type Control = Face | 'yesterday';

interface QuickLogState {
  /** The entry that the confirmation refers to, as it was saved. */
  loggedEntry: Entry | null;
  failedAction: 'log' | 'undo' | null;
}

/** One-tap logging. Its methods never reject: the outcome is in `state`, which only the confirmation renders. */
export class QuickLog {
  readonly state = createStore<QuickLogState>(() => ({ loggedEntry: null, failedAction: null }));
  /** The instant at which the last tap on each control was saved. */
  private readonly saveTimes = new Map<Control, number | 'pending'>();

  /** @param onLogNow Called with the ID of each saved entry that is for the present moment. */
  constructor(
    private readonly services: Services,
    private readonly onLogNow: (entryId: string) => void,
  ) {}

  /** Returns the logged entry until its confirmation expires, or the user edits or deletes it. */
  readonly findConfirmedEntry = (): Entry | null => {
    const { diary, deviceState } = this.services;
    const { loggedEntry } = this.state.getState();
    if (loggedEntry === null) return null;
    const isRecent = deviceState.getState().now - loggedEntry.createdAt < CONFIRMATION_DURATION_MS;
    return isRecent && canUndoLog(loggedEntry, diary.state.getState().entries) ? loggedEntry : null;
  };

  /** Calls `listener` when the result of `findConfirmedEntry` may have changed. */
  readonly subscribeToConfirmedEntry = (listener: () => void): (() => void) => {
    const { diary, deviceState } = this.services;
    const subscriptions = [this.state, diary.state, deviceState].map((store) => store.subscribe(listener));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  /** Validates an entry and discards it. Zod compiles a schema at its first use, which would otherwise be in a tap. */
  warmUpValidation(): void {
    const now = this.services.adapters.clock.getTime();
    const fields = this.createFields(3, now, now);
    syncRecordSchema.safeParse({ type: 'entry', id: createUuid(), fields, fieldTimestamps: {} });
  }

  async logNow(face: Face): Promise<void> {
    const entry = await this.saveEntry(face, face, this.services.adapters.clock.getTime());
    if (entry !== null) this.onLogNow(entry.id);
  }

  async logYesterday(face: Face): Promise<void> {
    const { diary, deviceState } = this.services;
    // The rendered time, not the clock: just after midnight the card still asks about the day that it shows.
    const { now, timeZone } = deviceState.getState();
    const loggedFor = findUnloggedYesterdayInstant(diary.state.getState().entries, now, timeZone);
    if (loggedFor !== null) await this.saveEntry('yesterday', face, loggedFor);
  }

  async undoLog(entryId: string): Promise<void> {
    try {
      await this.services.diary.deleteRecords([entryId]);
      this.saveTimes.clear();
      this.state.setState({ loggedEntry: null, failedAction: null });
    } catch {
      this.state.setState({ failedAction: 'undo' });
    }
  }

  private async saveEntry(control: Control, face: Face, loggedFor: number): Promise<Entry | null> {
    const { adapters, diary } = this.services;
    const createdAt = adapters.clock.getTime();
    if (this.isRepeatedTap(control, createdAt)) return null;
    this.saveTimes.set(control, 'pending');

    const fields = this.createFields(face, loggedFor, createdAt);
    const id = await diary.createEntry(fields).catch(() => null);
    if (id === null) {
      this.saveTimes.delete(control);
      this.state.setState({ loggedEntry: null, failedAction: 'log' });
      return null;
    }
    const loggedEntry = { ...fields, id };
    this.saveTimes.set(control, adapters.clock.getTime());
    this.state.setState({ loggedEntry, failedAction: null });
    adapters.haptics.playConfirmation();
    return loggedEntry;
  }

  private createFields(face: Face, loggedFor: number, createdAt: number): EntryFields {
    const cell = this.services.diary.findCurrentCell();
    const pressure = findCachedEntryPressure(this.services, { cell, loggedFor });
    const { timeZone } = this.services.deviceState.getState();
    return createEntryFields({ face, loggedFor, timeZone, createdAt, cell, pressure });
  }

  private isRepeatedTap(control: Control, now: number): boolean {
    const saveTime = this.saveTimes.get(control) ?? 0;
    return saveTime === 'pending' || Math.abs(now - saveTime) < DOUBLE_TAP_INTERVAL_MS;
  }
}
