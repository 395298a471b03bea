import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/sowing/sowing-screen'), 'SowingScreen');
