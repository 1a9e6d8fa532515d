import { GradeObserver } from '@/components/places/GradeObserver';
import { ScreenStack } from '@/components/shared/ScreenStack';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/shared/ScreenErrorBoundary';

export const unstable_settings = { anchor: 'index' };

export default function PlacesLayout() {
  return (
    <>
      <ScreenStack />
      <GradeObserver />
    </>
  );
}
