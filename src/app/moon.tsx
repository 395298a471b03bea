export { MoonScreen as default } from '@/screens/moon/moon-screen';
