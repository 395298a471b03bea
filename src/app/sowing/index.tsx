export { SowingScreen as default } from '@/screens/sowing/sowing-screen';
