import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/sowing/season-screen'), 'SeasonScreen');
