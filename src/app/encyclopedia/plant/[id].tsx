export { PlantEntryScreen as default } from '@/screens/encyclopedia/plant-entry-screen';
