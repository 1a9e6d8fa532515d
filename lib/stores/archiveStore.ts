import { createCoupleScope, isOpenArchive } from '@/lib/domain/couple';
import { fetchArchivedCouple } from '@/lib/firestore/account';
import { getServices } from '@/lib/services/registry';
import type { Couple, CoupleScope } from '@/types/account';

import { useClockStore } from './clockStore';
import { useFetchedValue, type FetchedValue } from './fetchedValue';
import { useCurrentUser } from './profile';

async function fetchCouples(coupleIds: string[]): Promise<Couple[]> {
  const { database } = getServices();
  const couples = await Promise.all(coupleIds.map((id) => fetchArchivedCouple(database, id)));
  return couples.filter((couple) => couple !== null);
}

/** The user's unexpired archives, latest first. They are fetched on use, with no listener. */
export function useArchives(): Omit<FetchedValue<unknown>, 'value'> & { archives: CoupleScope[] } {
  const user = useCurrentUser();
  const now = useClockStore((state) => state.now);
  const coupleIds = user?.archivedCoupleIds ?? [];
  const {
    status,
    value = [],
    retry,
  } = useFetchedValue(coupleIds.join(), () => fetchCouples(coupleIds));
  const openCouples = value.filter((couple) => isOpenArchive(couple, now)).reverse();
  return {
    status: coupleIds.length === 0 ? 'ready' : status,
    archives: user ? openCouples.map((couple) => createCoupleScope(couple, user)) : [],
    retry,
  };
}
