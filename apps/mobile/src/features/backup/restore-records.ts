import { planRestore, type Backup, type RestorePlan } from '@pressure-log/core/backup';
import type { Diary } from '../../storage/diary';

/** Merges the entries, locations and settings of `backup` into `diary` in one atomic write. */
export async function restoreRecords(diary: Diary, backup: Backup): Promise<RestorePlan> {
  let plan!: RestorePlan;
  // Planning inside the write keeps a concurrent sync from changing the records in between.
  await diary.saveRecords(() => {
    plan = planRestore(backup, diary.state.getState(), diary.findRecord);
    return plan.records;
  });
  return plan;
}
