export { WeighingFormScreen as default } from '@/screens/animals/weights/weighing-form-screen';
