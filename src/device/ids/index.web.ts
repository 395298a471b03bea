import { v7 } from 'uuid';
import type { NewId } from './port';

export const newId: NewId = () => v7();
