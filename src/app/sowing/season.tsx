export { SeasonScreen as default } from '@/screens/sowing/season-form';
