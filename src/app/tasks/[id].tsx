import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/today/task-form-screen'), 'TaskFormScreen');
