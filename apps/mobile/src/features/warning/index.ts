export { WarningScreen } from './WarningScreen';
