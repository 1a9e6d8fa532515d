import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';

export default function ChatScreen() {
  return (
    <Screen hue="partner">
      <TitleBar title="chat" />
    </Screen>
  );
}
