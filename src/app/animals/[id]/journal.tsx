import { later } from '@/screens/shell/later';

export default later(
  () => import('@/screens/journal/animal-journal-screen'),
  'AnimalJournalScreen',
);
