export { WeightsScreen as default } from '@/screens/animals/weights/weights-screen';
