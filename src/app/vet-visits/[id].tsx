import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/animals/vet-form-screen'), 'VetFormScreen');
