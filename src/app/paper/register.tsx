export { PrintRegisterScreen as default } from '@/screens/paper/book-screens';
