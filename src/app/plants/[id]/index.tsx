export { PlantScreen as default } from '@/screens/plants/plant-screen';
