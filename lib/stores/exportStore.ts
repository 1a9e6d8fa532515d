import { useEffect } from 'react';
import { create } from 'zustand';

import { toCalendarDate } from '@/lib/domain/calendar';
import { UserFacingError } from '@/lib/domain/errors';
import { INITIAL_PROGRESS } from '@/lib/export/progress';
import { writeExport } from '@/lib/export/writeExport';
import { fetchArchivedCouple } from '@/lib/firestore/account';
import { getServices } from '@/lib/services/registry';
import type { Couple, User } from '@/types/account';
import type { ExportProgress, ExportSummary } from '@/types/export';

import { getIsOnline } from './connectionStore';
import { useLinkedCouple } from './coupleScope';
import { getUserMessage, showErrorToast, showToast } from './feedbackStore';
import { useFetchedValue, type FetchedValue } from './fetchedValue';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; progress: ExportProgress }
  | { status: 'ready'; fileName: string; summary: ExportSummary }
  | { status: 'failed'; message: string };

const IDLE_STATE: ExportState = { status: 'idle' };

/** The phone has one export at a time. It continues while its screen is closed. */
const useExportStore = create<{ coupleId: string | null; state: ExportState }>(() => ({
  coupleId: null,
  state: IDLE_STATE,
}));

let abortController: AbortController | undefined;
let openViewCount = 0;

/** File work runs in sequence, so a cancelled export's clean-up never deletes its successor. */
let lastTask = Promise.resolve();

function enqueueTask(task: () => Promise<void>): Promise<void> {
  lastTask = lastTask.then(task).catch(console.warn);
  return lastTask;
}

function throwStorageError(cause: unknown): never {
  const userMessage =
    "We couldn't save the export on this phone. Free up some storage and try again.";
  throw new UserFacingError('The export file could not be written', userMessage, { cause });
}

/** While no view uses this, a toast reports the end of an export. */
export function useExportState(coupleId: string): ExportState {
  useEffect(() => {
    openViewCount += 1;
    return () => {
      openViewCount -= 1;
    };
  }, []);
  return useExportStore((store) => (store.coupleId === coupleId ? store.state : IDLE_STATE));
}

/** Returns the linked couple or an archived one; the value is `null` if it cannot be read. */
export function useExportedCouple(coupleId: string): FetchedValue<Couple | null> {
  const linkedCouple = useLinkedCouple()?.couple;
  const isLinked = linkedCouple?.id === coupleId;
  const fetched = useFetchedValue(`${coupleId}:${isLinked}`, async () =>
    isLinked || !coupleId ? null : fetchArchivedCouple(getServices().database, coupleId),
  );
  return isLinked ? { ...fetched, status: 'ready', value: linkedCouple } : fetched;
}

/** Whether an export is running, or has a file on the phone. */
export function hasExport(): boolean {
  return ['running', 'ready'].includes(useExportStore.getState().state.status);
}

/** Stops a running export, and deletes the export file. */
export function discardExport(): Promise<void> {
  abortController?.abort();
  useExportStore.setState({ coupleId: null, state: IDLE_STATE });
  return enqueueTask(getServices().exportFiles.deleteFiles);
}

async function runExport(couple: Couple, user: User, signal: AbortSignal): Promise<void> {
  const { database, fileStore, exportFiles } = getServices();
  const exportedAt = Date.now();
  const fileName = `twofold-${toCalendarDate(exportedAt)}.zip`;
  function setState(state: Exclude<ExportState, { status: 'idle' }>) {
    if (signal.aborted) return;
    useExportStore.setState({ state });
    if (state.status === 'running' || openViewCount > 0) return;
    const route = `/settings/export?coupleId=${couple.id}`;
    showToast(
      state.status === 'ready'
        ? {
            title: 'Your export is ready',
            message: 'Tap to save or share it.',
            tone: 'success',
            route,
          }
        : { title: 'Your export stopped', message: state.message, tone: 'error', route },
    );
  }

  try {
    const file = await exportFiles.createFile(fileName).catch(throwStorageError);
    const summary = await writeExport({
      couple,
      user,
      exportedAt,
      database,
      fileStore,
      signal,
      getIsOnline,
      write: (bytes) => file.write(bytes).catch(throwStorageError),
      onProgress: (progress) => setState({ status: 'running', progress }),
    }).finally(() => file.close().catch(throwStorageError));
    setState({ status: 'ready', fileName, summary });
  } catch (error) {
    if (signal.aborted) return;
    setState({ status: 'failed', message: getUserMessage(error) });
    await exportFiles.deleteFiles();
  }
}

/** Replaces any earlier export, running or finished. */
export function startExport(couple: Couple, user: User): Promise<void> {
  void discardExport();
  abortController = new AbortController();
  const { signal } = abortController;
  const state: ExportState = { status: 'running', progress: INITIAL_PROGRESS };
  useExportStore.setState({ coupleId: couple.id, state });
  return enqueueTask(() => runExport(couple, user, signal));
}

export function shareExport(fileName: string): Promise<void> {
  return getServices().exportFiles.shareFile(fileName).catch(showErrorToast);
}
