import { growing } from '../growing';
import { herdCounts } from '../livestock/counts';
import { lastMilked } from '../livestock/milkers';
import { withdrawalTable } from '../medicine/withdrawal-table';
import { feedingTimes } from '../tasks/feeding-times';
import { taskCounts } from '../tasks/task-counts';
import { taskTable } from '../tasks/task-table';
import { productionTotals } from '../totals/tables';
import type { Projection } from './projection';

/** Filled in this order, so one may read those before it. */
export const projections: Projection[] = [
  withdrawalTable,
  productionTotals,
  taskTable,
  taskCounts,
  feedingTimes,
  herdCounts,
  lastMilked,
  growing,
];
