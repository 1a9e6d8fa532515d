import type { SeededCouple } from './accounts';

export async function seedDemoPlaces(_couple: SeededCouple): Promise<void> {}
