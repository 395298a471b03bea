import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/medicine/withheld-screen'), 'WithheldScreen');
