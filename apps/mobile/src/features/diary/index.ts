export { DiaryScreen } from './DiaryScreen';
export { useDeleteEntry } from './use-delete-entry';
