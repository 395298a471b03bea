export { AnimalEntryScreen as default } from '@/screens/encyclopedia/animal-entry-screen';
