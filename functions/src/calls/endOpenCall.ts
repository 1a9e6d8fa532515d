export async function endOpenCall(_coupleId: string): Promise<void> {}
