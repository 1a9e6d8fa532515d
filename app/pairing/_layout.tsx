export { ScreenErrorBoundary as ErrorBoundary } from '@/components/shared/ScreenErrorBoundary';
export { ScreenStack as default } from '@/components/shared/ScreenStack';

export const unstable_settings = { anchor: 'index' };
