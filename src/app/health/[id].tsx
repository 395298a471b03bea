export { HealthFormScreen as default } from '@/screens/medicine/health-form-screen';
