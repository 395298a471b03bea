import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/data/erase-screen'), 'EraseScreen');
