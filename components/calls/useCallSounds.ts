import { useEffect } from 'react';
import { Vibration } from 'react-native';

import { getServices } from '@/lib/services/registry';
import { useCallStore } from '@/lib/stores/callStore';
import { useIsForeground } from '@/lib/stores/foregroundState';

const VIBRATION_PATTERN_MS = [0, 800, 1_400];

export function useCallSounds(): void {
  const phase = useCallStore(({ status }) => status.phase);
  const isCapturing = useCallStore(({ localStream }) => localStream !== null);
  const isForeground = useIsForeground();

  useEffect(() => {
    // Android runs no timers in the background, so nothing would stop the vibration there.
    if (phase !== 'incoming' || !isForeground) return;
    const stopRingtone = getServices().callAudio.playRingtone();
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => {
      stopRingtone();
      Vibration.cancel();
    };
  }, [phase, isForeground]);

  useEffect(() => {
    if (isCapturing) return getServices().callAudio.startAudioSession();
  }, [isCapturing]);

  useEffect(() => {
    if (phase === 'ringing') return getServices().callAudio.playRingback();
  }, [phase]);
}
