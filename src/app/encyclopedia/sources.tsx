export { SourcesScreen as default } from '@/screens/encyclopedia/sources-screen';
