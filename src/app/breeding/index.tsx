import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/breeding/breeding-screen'), 'BreedingScreen');
