export { EntryEditorScreen } from './EntryEditorScreen';
