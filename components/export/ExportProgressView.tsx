import { useKeepAwake } from 'expo-keep-awake';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Surface } from '@/components/shared/Surface';
import { colors } from '@/constants/colors';
import { formatCount, formatNumber } from '@/lib/domain/text';
import { calculateExportFraction, EXPORT_STAGES } from '@/lib/export/progress';
import { useIsOnline } from '@/lib/stores/connectionStore';
import type { ExportProgress, ExportStage } from '@/types/export';

const stageTitles: Record<ExportStage, string> = {
  records: 'Gathering your records',
  photos: 'Adding your photos',
  album: 'Making your album',
};

function describeStage(stage: ExportStage, progress: ExportProgress): string {
  const { stageFraction, recordCount, photoCount } = progress;
  if (stage === 'records') return formatCount(recordCount, 'record');
  if (stage === 'album') return 'Month by month';
  const photos = formatCount(photoCount, 'photo');
  if (progress.stage !== 'photos') return photos;
  return `${formatNumber(Math.round(stageFraction * photoCount))} of ${photos}`;
}

function StageRow({ stage, progress }: { stage: ExportStage; progress: ExportProgress }) {
  const isOnline = useIsOnline();
  const isCurrent = stage === progress.stage;
  const isComplete = EXPORT_STAGES.indexOf(stage) < EXPORT_STAGES.indexOf(progress.stage);
  return (
    <View className="min-h-10 flex-row items-center gap-3">
      <View className="w-7 items-center">
        {isCurrent && isOnline && <ActivityIndicator color={colors.accent} aria-hidden />}
        {isCurrent && !isOnline && <Icon name="pause-circle" color="meals" size={24} />}
        {isComplete && <Icon name="checkmark-circle" color="success" size={24} />}
        {!isCurrent && !isComplete && (
          <Icon name="ellipse-outline" color="textTertiary" size={24} />
        )}
      </View>
      <View className="flex-1">
        <AppText variant="heading" color={isCurrent || isComplete ? 'textPrimary' : 'textTertiary'}>
          {stageTitles[stage]}
        </AppText>
        {(isCurrent || isComplete) && (
          <AppText variant="caption" color="textSecondary">
            {describeStage(stage, progress)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function ExportProgressView({ progress }: { progress: ExportProgress }) {
  // A locked phone suspends the app, and the export with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const isOnline = useIsOnline();
  const fraction = calculateExportFraction(progress);
  return (
    <>
      <View className="gap-3 py-4">
        <AppText variant="display" className="text-center">
          {Math.floor(fraction * 100)}%
        </AppText>
        <ProgressBar fraction={fraction} label="Export progress" />
        <AppText role="status" variant="secondary" color="textSecondary" className="text-center">
          {isOnline
            ? 'Keep Twofold open. You can use the rest of the app meanwhile.'
            : "Paused. It carries on when you're back online."}
        </AppText>
      </View>
      <Surface>
        {EXPORT_STAGES.map((stage) => (
          <StageRow key={stage} stage={stage} progress={progress} />
        ))}
      </Surface>
    </>
  );
}
