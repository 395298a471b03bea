import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';
import type { NewId } from './port';

// Hermes has no `crypto`. Passing uuid its random bytes instead would turn off its ordering.
globalThis.crypto ??= { getRandomValues } as Crypto;

export const newId: NewId = () => v7();
