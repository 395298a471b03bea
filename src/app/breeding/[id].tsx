export { BreedingFormScreen as default } from '@/screens/breeding/breeding-form-screen';
