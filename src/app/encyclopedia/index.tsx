export { EncyclopediaScreen as default } from '@/screens/encyclopedia/encyclopedia-screen';
