import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/encyclopedia/sources-screen'), 'SourcesScreen');
