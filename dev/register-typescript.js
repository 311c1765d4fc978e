// `--import tsx` registers its loader on the main thread only; this module also registers it in worker threads.
import { register } from 'tsx/esm/api';

register();
