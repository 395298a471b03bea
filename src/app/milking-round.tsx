import { later } from '@/screens/shell/later';

export default later(
  () => import('@/screens/animals/rounds/milking-round-screen'),
  'MilkingRoundScreen',
);
