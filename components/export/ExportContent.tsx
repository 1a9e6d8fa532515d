import { View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { ErrorNotice } from '@/components/shared/Notice';
import { ScrollContent } from '@/components/shared/Screen';
import { createCoupleScope } from '@/lib/domain/couple';
import { useIsOnline } from '@/lib/stores/connectionStore';
import { discardExport, shareExport, startExport, useExportState } from '@/lib/stores/exportStore';
import type { Couple, User } from '@/types/account';

import { ExportOverview } from './ExportOverview';
import { ExportProgressView } from './ExportProgressView';
import { ExportResult } from './ExportResult';
import { UnsentChangesNotice } from './UnsentChangesNotice';

function StartButton({ label, onPress }: { label: string; onPress(): void }) {
  const isOnline = useIsOnline();
  return (
    <ActionButton
      label={isOnline ? label : 'Reconnect to export'}
      icon="download-outline"
      isDisabled={!isOnline}
      onPress={onPress}
    />
  );
}

export function ExportContent({ couple, user }: { couple: Couple; user: User }) {
  const state = useExportState(couple.id);
  const canStart = state.status === 'idle' || state.status === 'failed';
  return (
    <>
      <ScrollContent>
        <UnsentChangesNotice coupleId={couple.id} />
        {canStart && <ExportOverview scope={createCoupleScope(couple, user)} />}
        {state.status === 'running' && <ExportProgressView progress={state.progress} />}
        {state.status === 'ready' && <ExportResult {...state} />}
      </ScrollContent>
      <View className="gap-2 px-6 pb-4 pt-2">
        {state.status === 'failed' && <ErrorNotice message={state.message} />}
        {canStart && (
          <StartButton
            label={state.status === 'failed' ? 'Try again' : 'Create export'}
            onPress={() => startExport(couple, user)}
          />
        )}
        {state.status === 'running' && (
          <ActionButton variant="secondary" label="Cancel" onPress={discardExport} />
        )}
        {state.status === 'ready' && (
          <ActionButton
            label="Save or share"
            icon="share-outline"
            onPress={() => shareExport(state.fileName)}
          />
        )}
      </View>
    </>
  );
}
