import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/today/feeding-round-screen'), 'FeedingRoundScreen');
