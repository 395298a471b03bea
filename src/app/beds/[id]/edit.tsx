import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/plants/bed-form-screen'), 'BedFormScreen');
