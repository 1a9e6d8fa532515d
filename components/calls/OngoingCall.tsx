import { useKeepAwake } from 'expo-keep-awake';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { navigateBack } from '@/components/shared/navigateBack';
import { PartnerLocalTime } from '@/components/shared/PartnerLocalTime';
import { Screen } from '@/components/shared/Screen';
import { getTranslucentColor } from '@/constants/colors';
import { getServices } from '@/lib/services/registry';
import { useCallStore, type CallState } from '@/lib/stores/callStore';
import { useCouple } from '@/lib/stores/coupleScope';

import { CallControls } from './CallControls';
import { CallStatusText } from './CallStatusText';
import { PartnerPortrait } from './PartnerPortrait';
import { SelfView } from './SelfView';

/** Keeps the header readable on a bright picture. */
const SCRIM_COLORS = [
  getTranslucentColor('background', 0.85),
  getTranslucentColor('background', 0.65),
  getTranslucentColor('background', 0),
] as const;

/** A dropped connection hides the video, whose last frame would look like a working call. */
function selectPartnerVideo({ status, remoteStream, isPartnerCameraOn }: CallState) {
  const isConnected = status.phase === 'inCall' && !status.isReconnecting;
  return isConnected && isPartnerCameraOn ? remoteStream : null;
}

function PartnerNotice() {
  const isMuted = useCallStore((state) => state.isPartnerMuted);
  const isCameraOn = useCallStore((state) => state.isPartnerCameraOn);
  if (!isMuted && isCameraOn) return null;
  const mutedText = isCameraOn ? "They're muted" : "They're muted, camera off";
  return (
    <View className="mx-4 mb-3 flex-row items-center gap-1.5 self-center rounded-full bg-surfaceRaised px-3 py-1.5">
      <Icon name={isMuted ? 'mic-off' : 'videocam-off'} color="textSecondary" size={14} />
      <AppText variant="caption" aria-live="polite" className="shrink">
        {isMuted ? mutedText : 'Their camera is off'}
      </AppText>
    </View>
  );
}

/** The call from dialling to hanging up. */
export function OngoingCall({ onHangUp }: { onHangUp(): void }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { CallVideo } = getServices();
  const { partner } = useCouple();
  const insets = useSafeAreaInsets();
  const isInCall = useCallStore(({ status }) => status.phase === 'inCall');
  const partnerVideo = useCallStore(selectPartnerVideo);

  return (
    <Screen hue="partner" edges={[]}>
      {partnerVideo && (
        <View className="absolute inset-0 bg-background">
          <CallVideo stream={partnerVideo} label={`${partner.displayName}'s video`} />
          <LinearGradient
            colors={SCRIM_COLORS}
            style={{ position: 'absolute', left: 0, right: 0, height: insets.top + 130 }}
          />
        </View>
      )}
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-3 p-4">
          <IconButton
            icon="chevron-down"
            label="Minimize call"
            variant={partnerVideo ? 'overlay' : 'secondary'}
            onPress={navigateBack}
          />
          {partnerVideo && (
            <View className="flex-1">
              <AppText role="heading" variant="heading" numberOfLines={1}>
                {partner.displayName}
              </AppText>
              <CallStatusText variant="secondary" />
            </View>
          )}
        </View>
        <View className="flex-1 justify-end">
          {!partnerVideo && (
            <PartnerPortrait isPulsing={!isInCall}>
              <CallStatusText color="textSecondary" />
              <PartnerLocalTime />
            </PartnerPortrait>
          )}
          {isInCall && <PartnerNotice />}
          <SelfView />
        </View>
        <CallControls onHangUp={onHangUp} />
      </View>
    </Screen>
  );
}
