import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/settings/scheduled-screen'), 'ScheduledScreen');
