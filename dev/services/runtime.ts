import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

/** Only a development build has every native module; the other two need stand-ins. */
export type Runtime = 'browser' | 'expoGo' | 'developmentBuild';

export function detectRuntime(): Runtime {
  if (Platform.OS === 'web') return 'browser';
  return isRunningInExpoGo() ? 'expoGo' : 'developmentBuild';
}
