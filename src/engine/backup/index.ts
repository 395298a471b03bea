export { checkBackup, type CheckedBackup } from './check';
export { recover, restore } from './restore';
export { backUp } from './write';
