import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/search/search-screen'), 'SearchScreen');
