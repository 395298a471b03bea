import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/animals/flocks/flock-screen'), 'FlockScreen');
