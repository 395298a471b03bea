import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/animals/groups/groups-screen'), 'GroupsScreen');
