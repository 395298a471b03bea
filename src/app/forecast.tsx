import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/today/weather/forecast-screen'), 'ForecastScreen');
