import { registerApp } from '@/app/registerApp';

import { getDevelopmentApiUrl } from './apiUrl';
import { createFakeBilling } from './fakeBilling';

registerApp({ apiUrl: getDevelopmentApiUrl(), billing: createFakeBilling() });
