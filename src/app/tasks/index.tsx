import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/today/custom-tasks-screen'), 'CustomTasksScreen');
