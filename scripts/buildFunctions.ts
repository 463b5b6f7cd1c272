import { buildSync } from 'esbuild';

import { PRODUCTION_BUNDLE_OPTIONS } from './local/functionsBundle';

buildSync({ ...PRODUCTION_BUNDLE_OPTIONS, logLevel: 'info' });
