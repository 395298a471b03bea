export { WithheldScreen as default } from '@/screens/medicine/withheld-screen';
