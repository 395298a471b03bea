export { ProductionScreen as default } from '@/screens/production/production-screen';
