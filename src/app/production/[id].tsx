export { ProductionFormScreen as default } from '@/screens/production/production-form-screen';
