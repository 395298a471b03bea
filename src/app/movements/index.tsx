import { later } from '@/screens/shell/later';

export default later(
  () => import('@/screens/animals/movements/movements-screen'),
  'MovementsScreen',
);
