import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/animals/task-animals-screen'), 'TaskAnimalsScreen');
