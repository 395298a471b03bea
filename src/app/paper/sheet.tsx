import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/paper/sheet-screen'), 'PrintSheetScreen');
