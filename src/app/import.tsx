import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/import/import-screen'), 'ImportScreen');
