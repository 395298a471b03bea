export { BedScreen as default } from '@/screens/plants/bed-screen';
