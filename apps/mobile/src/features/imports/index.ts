export { ImportFileRow } from './ImportFileRow';
export { ImportScreen } from './ImportScreen';
