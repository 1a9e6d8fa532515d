import type { ReactNode } from 'react';

import { CoupleScopeContext, useLinkedCouple } from '@/lib/stores/coupleScope';

/** Renders `children` only while the user is linked, so `useCouple` always has a couple. */
export function CoupleProvider({ children }: { children: ReactNode }) {
  const scope = useLinkedCouple();
  return scope && <CoupleScopeContext value={scope}>{children}</CoupleScopeContext>;
}
