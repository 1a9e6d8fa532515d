import type { CallServices } from '@/types/calls';

export function createCallServices(): CallServices {
  return {};
}
