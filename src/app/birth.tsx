export { BirthScreen as default } from '@/screens/breeding/birth-screen';
