import type { SeededCouple } from './accounts';

export async function seedDemoMeals(_couple: SeededCouple): Promise<void> {}
