import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';

export default function PlacesScreen() {
  return (
    <Screen hue="places">
      <TitleBar title="places" />
    </Screen>
  );
}
