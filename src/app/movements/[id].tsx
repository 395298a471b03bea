export { MovementFormScreen as default } from '@/screens/animals/movements/movement-form-screen';
