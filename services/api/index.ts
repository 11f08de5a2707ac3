import { create } from 'axios';

import type { components } from './generated/schema';

export type Schemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 30_000;

/** The one axios instance. `registerApp` sets its base address. */
export const api = create({ timeout: REQUEST_TIMEOUT_MS });
