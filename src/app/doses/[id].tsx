import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/medicine/dose-form-screen'), 'DoseFormScreen');
