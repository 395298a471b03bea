import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/journal/task-done-form-screen'), 'TaskDoneFormScreen');
