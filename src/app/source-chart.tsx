export { SourceChartScreen as default } from '@/screens/production/source-chart-screen';
