import type { SeededCouple } from './accounts';

export async function seedDemoTrips(_couple: SeededCouple): Promise<void> {}
