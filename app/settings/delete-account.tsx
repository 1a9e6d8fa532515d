import { DeletionConfirmation } from '@/components/settings/DeletionConfirmation';
import { ExportRow } from '@/components/settings/ExportRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { TitleBar } from '@/components/shared/TitleBar';
import { ARCHIVE_DAY_COUNT } from '@/lib/domain/couple';
import { useArchives } from '@/lib/stores/archiveStore';
import { useLinkedCouple } from '@/lib/stores/coupleScope';
import { useCurrentUser } from '@/lib/stores/profile';

export default function AccountDeletionScreen() {
  const user = useCurrentUser();
  const scope = useLinkedCouple();
  const { archives } = useArchives();
  if (!user) return null;
  const journals = scope ? [scope, ...archives] : archives;

  return (
    <Screen hue="danger">
      <TitleBar title="delete account" navigation="back" />
      <DeletionConfirmation email={user.email}>
        {user.isBeingDeleted && (
          <Notice
            icon="hourglass-outline"
            message="Deletion has started. It will finish even if you close the app."
          />
        )}
        <SettingsGroup>
          <SettingsRow
            icon="trash"
            color="danger"
            title="Everything you added is erased"
            subtitle="Your profile, messages, workouts, meals, visits and photos, in archives too."
          />
          {scope && (
            <SettingsRow
              icon="unlink"
              color="danger"
              title="You are unlinked for good"
              subtitle={`${scope.partner.displayName} can read their own records, and your trips and places, for ${ARCHIVE_DAY_COUNT} days.`}
            />
          )}
        </SettingsGroup>
        {journals.length > 0 && !user.isBeingDeleted && (
          <SettingsGroup title="Before you go">
            {journals.map(({ couple, partner }) => (
              <ExportRow
                key={couple.id}
                coupleId={couple.id}
                subtitle={`You and ${partner.displayName}`}
              />
            ))}
          </SettingsGroup>
        )}
      </DeletionConfirmation>
    </Screen>
  );
}
