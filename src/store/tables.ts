import type { Entry, KindName, kinds } from '@/core/records/registry';
import type { GrowingRow } from './growing';
import type { HerdCountRow } from './livestock/counts';
import type { LastMilkedRow } from './livestock/milkers';
import type { MedicineUseRow, WithdrawalRow } from './medicine/withdrawal-table';
import type { FeedingCountRow, FeedingTimeRow } from './tasks/feeding-times';
import type { TaskCountRow } from './tasks/task-counts';
import type { TaskRow } from './tasks/task-table';
import type { DayTotalRow, SourceTotalRow } from './totals/tables';

type KeysOf<Name extends KindName> = ReturnType<NonNullable<(typeof kinds)[Name]['keys']>>;
type RecordTables = { [Name in KindName]: Entry<Name> & KeysOf<Name> };

interface JsonByKey {
  key: string;
  value: string;
}

export interface Tables extends RecordTables {
  setting: JsonByKey;
  localState: JsonByKey;
  dayTotal: DayTotalRow;
  sourceTotal: SourceTotalRow;
  task: TaskRow;
  taskCount: TaskCountRow;
  feedingCount: FeedingCountRow;
  growing: GrowingRow;
  herdCount: HerdCountRow;
  lastMilked: LastMilkedRow;
  withdrawal: WithdrawalRow;
  medicineUse: MedicineUseRow;
  feedingTime: FeedingTimeRow;
}
