export { BedFormScreen as default } from '@/screens/plants/bed-form-screen';
