import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';

export default function TripsScreen() {
  return (
    <Screen hue="trips">
      <TitleBar title="trips" />
    </Screen>
  );
}
