export { PlantsScreen as default } from '@/screens/plants/plants-screen';
