export { VetFormScreen as default } from '@/screens/animals/vet-form-screen';
