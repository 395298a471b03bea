export { NewPlantScreen as default } from '@/screens/plants/plant-form-screen';
