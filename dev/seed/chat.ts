import type { SeededCouple } from './accounts';

export async function seedDemoChat(_couple: SeededCouple): Promise<void> {}
