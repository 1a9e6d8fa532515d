import type { AppServices } from '@/types/services';

let registeredServices: AppServices | undefined;

export function registerServices(services: AppServices): void {
  registeredServices = services;
}

/** Returns the services that the entry point handed to `startApp`. */
export function getServices(): AppServices {
  if (!registeredServices) throw new Error('getServices was called before registerServices');
  return registeredServices;
}
