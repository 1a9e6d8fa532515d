import { StartDateFields, useStartDateForm } from '@/components/pairing/StartDateFields';
import { FormScreen } from '@/components/shared/form/FormScreen';
import { useLinkedCouple } from '@/lib/stores/coupleScope';
import { updateStartDate } from '@/lib/stores/pairingActions';
import type { CoupleScope } from '@/types/account';

function StartDateForm({ couple, me, partner }: CoupleScope) {
  const form = useStartDateForm(couple.startDate);
  return (
    <FormScreen
      title="your first day"
      hue="accent"
      form={form}
      onSave={({ startDate }) => updateStartDate(couple, startDate)}
    >
      <StartDateFields control={form.control} me={me} partner={partner} />
    </FormScreen>
  );
}

export default function StartDateScreen() {
  const scope = useLinkedCouple();
  return scope && <StartDateForm {...scope} />;
}
