import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/medicine/health-form-screen'), 'HealthFormScreen');
