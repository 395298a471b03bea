export { MoreScreen as default } from '@/screens/settings/more-screen';
