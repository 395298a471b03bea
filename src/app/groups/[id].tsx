import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/animals/groups/group-form-screen'), 'GroupFormScreen');
