import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/production/production-screen'), 'ProductionScreen');
