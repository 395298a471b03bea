import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/settings/more-screen'), 'MoreScreen');
