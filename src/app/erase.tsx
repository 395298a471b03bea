export { EraseScreen as default } from '@/screens/data/erase-screen';
