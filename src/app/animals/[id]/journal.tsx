export { AnimalJournalScreen as default } from '@/screens/journal/animal-journal-screen';
