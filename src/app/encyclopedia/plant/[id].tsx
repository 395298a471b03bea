import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/encyclopedia/plant-entry-screen'), 'PlantEntryScreen');
