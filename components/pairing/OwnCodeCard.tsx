import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Surface } from '@/components/shared/Surface';
import { showErrorToast } from '@/lib/stores/feedbackStore';
import { shareInviteCode } from '@/lib/stores/pairingActions';

export function OwnCodeCard({ inviteCode }: { inviteCode: string }) {
  return (
    <Surface className="gap-2 p-5">
      <AppText variant="label" className="text-center">
        Your code
      </AppText>
      <AppText
        testID="own-invite-code"
        variant="title"
        weight="light"
        selectable
        maxFontSizeMultiplier={1}
        className="mb-2 text-center"
        style={{ letterSpacing: 7, paddingLeft: 7 }}
      >
        {inviteCode}
      </AppText>
      <ActionButton
        variant="secondary"
        icon="share-outline"
        label="Share code"
        onPress={() => shareInviteCode(inviteCode).catch(showErrorToast)}
      />
    </Surface>
  );
}
