export { AnimalProductionScreen as default } from '@/screens/animals/animal-production-screen';
