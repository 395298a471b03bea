export { WeighingRoundScreen as default } from '@/screens/animals/rounds/weighing-round-screen';
