// The one way in, by `await import()`, so that none of this is part of the first screen.
export { checkBackup, type CheckedBackup } from './check';
export { recover, restore } from './restore';
export { withSafetyCopy } from './safety';
export { backUp } from './write';
