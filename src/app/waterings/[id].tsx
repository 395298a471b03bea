export { WateringFormScreen as default } from '@/screens/plants/watering-form-screen';
