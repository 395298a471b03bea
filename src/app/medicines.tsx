export { MedicineBookScreen as default } from '@/screens/medicine/medicine-book-screen';
