import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/medicine/medicine-book-screen'), 'MedicineBookScreen');
