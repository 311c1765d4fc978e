export { GraphScreen } from './GraphScreen';
