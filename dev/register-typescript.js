// `--import tsx` registers its loader on the main thread only; this module also registers it in worker threads.
import { register as registerCommonJs } from 'tsx/cjs/api';
import { register } from 'tsx/esm/api';

register();
// apps/mobile is a CommonJS package, and benchmarks import its modules.
registerCommonJs();
