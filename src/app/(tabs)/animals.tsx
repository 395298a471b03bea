export { AnimalsScreen as default } from '@/screens/animals/animals-screen';
