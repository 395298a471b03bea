import { later } from '@/screens/shell/later';

export default later(
  () => import('@/screens/encyclopedia/animal-entry-screen'),
  'AnimalEntryScreen',
);
