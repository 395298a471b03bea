import { later } from '@/screens/shell/later';

export default later(
  () => import('@/screens/animals/movements/movement-form-screen'),
  'MovementFormScreen',
);
