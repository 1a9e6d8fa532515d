import type { CoupleScope } from '@/types/account';

export async function requestCall(_scope: CoupleScope): Promise<void> {}
