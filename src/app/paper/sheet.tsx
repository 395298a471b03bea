export { PrintSheetScreen as default } from '@/screens/paper/sheet-screen';
