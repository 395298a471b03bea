import { later } from '@/screens/shell/later';

export default later(() => import('@/screens/journal/note-form-screen'), 'NoteFormScreen');
