import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/animals/animals-screen'), 'AnimalsScreen');
