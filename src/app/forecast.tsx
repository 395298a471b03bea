export { ForecastScreen as default } from '@/screens/today/weather/forecast-screen';
