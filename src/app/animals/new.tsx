export { AnimalFormScreen as default } from '@/screens/animals/animal-form-screen';
