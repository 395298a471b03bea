import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/animals/feeding-form-screen'), 'FeedingFormScreen');
