export { AnimalScreen as default } from '@/screens/animals/animal-screen';
