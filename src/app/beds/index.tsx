import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/plants/beds-screen'), 'BedsScreen');
