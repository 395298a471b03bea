export { NoteFormScreen as default } from '@/screens/journal/note-form-screen';
