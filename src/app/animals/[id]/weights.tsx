import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/animals/weights/weights-screen'), 'WeightsScreen');
