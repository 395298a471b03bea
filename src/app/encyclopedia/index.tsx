import { later } from '@/screens/shell/later';

export default later(
  () => import('@/screens/encyclopedia/encyclopedia-screen'),
  'EncyclopediaScreen',
);
