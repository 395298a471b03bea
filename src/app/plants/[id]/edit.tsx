export { EditPlantScreen as default } from '@/screens/plants/plant-form-screen';
