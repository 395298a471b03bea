import { later } from '@/screens/shell/later';

export default later(
  () => import('@/screens/animals/rounds/weighing-round-screen'),
  'WeighingRoundScreen',
);
