import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';

export default function MealsScreen() {
  return (
    <Screen hue="meals">
      <TitleBar title="meals" />
    </Screen>
  );
}
