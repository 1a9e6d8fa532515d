import type { SeededCouple } from './accounts';

export async function seedDemoMemories(_couple: SeededCouple): Promise<void> {}
