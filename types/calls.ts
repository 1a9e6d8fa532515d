export type CallServices = Record<never, never>;
