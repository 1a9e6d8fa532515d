import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';

export default function CallScreen() {
  return (
    <Screen hue="partner">
      <TitleBar title="call" />
    </Screen>
  );
}
