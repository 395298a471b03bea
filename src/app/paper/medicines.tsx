export { PrintMedicinesScreen as default } from '@/screens/paper/book-screens';
