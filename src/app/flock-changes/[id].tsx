import { later } from '@/screens/shell/later';

export default later(
  () => import('@/screens/animals/flocks/flock-change-form-screen'),
  'FlockChangeFormScreen',
);
