export { HealthFormScreen as default } from '@/screens/animals/health-form-screen';
