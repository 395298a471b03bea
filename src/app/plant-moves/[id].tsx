import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/plants/move-form-screen'), 'MoveFormScreen');
