import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/production/source-chart-screen'), 'SourceChartScreen');
