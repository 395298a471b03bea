export { DoseFormScreen as default } from '@/screens/medicine/dose-form-screen';
