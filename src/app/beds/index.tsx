export { BedsScreen as default } from '@/screens/plants/beds-screen';
