import type { CallServices } from '@/types/calls';

import type { Runtime } from './runtime';

export function createDevCallServices(_runtime: Runtime): CallServices {
  return {};
}
