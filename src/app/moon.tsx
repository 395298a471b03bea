import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/moon/moon-screen'), 'MoonScreen');
