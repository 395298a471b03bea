import { later } from '@/screens/shell/later';

export default later(
  () => import('@/screens/animals/weights/weighing-form-screen'),
  'WeighingFormScreen',
);
