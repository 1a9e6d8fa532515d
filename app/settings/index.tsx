import { router } from 'expo-router';

import { emailPasswordReset } from '@/components/account/accountPrompts';
import { ArchiveGroup } from '@/components/settings/ArchiveGroup';
import { ExportRow } from '@/components/settings/ExportRow';
import { PreferenceGroups } from '@/components/settings/PreferenceGroups';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ButtonRow } from '@/components/settings/SettingsRow';
import { useSignInDetails } from '@/components/settings/useSignInDetails';
import { ActionButton } from '@/components/shared/ActionButton';
import { Avatar } from '@/components/shared/Avatar';
import { Notice } from '@/components/shared/Notice';
import { Screen, ScrollContent } from '@/components/shared/Screen';
import { SummaryRow } from '@/components/shared/SummaryRow';
import { Surface } from '@/components/shared/Surface';
import { TitleBar } from '@/components/shared/TitleBar';
import { formatCalendarDate } from '@/lib/domain/calendar';
import { toOwnMember } from '@/lib/domain/couple';
import { signOut } from '@/lib/stores/authActions';
import { useLinkedCouple } from '@/lib/stores/coupleScope';
import { showErrorToast } from '@/lib/stores/feedbackStore';
import { useCurrentUser } from '@/lib/stores/profile';
import type { CoupleScope } from '@/types/account';

function CoupleGroup({ scope: { couple, partner } }: { scope: CoupleScope }) {
  return (
    <SettingsGroup title={`You and ${partner.displayName}`}>
      <ButtonRow
        icon="calendar"
        title="Start date"
        subtitle={formatCalendarDate(couple.startDate)}
        onPress={() => router.push('/settings/start-date')}
      />
      <ButtonRow
        icon="apps"
        color="partner"
        title="Widget"
        subtitle="Your D-day on the home screen"
        onPress={() => router.push('/settings/widget')}
      />
      <ExportRow coupleId={couple.id} />
    </SettingsGroup>
  );
}

export default function SettingsScreen() {
  const user = useCurrentUser();
  const scope = useLinkedCouple();
  const { value: details } = useSignInDetails();
  if (!user) return null;

  return (
    <Screen hue="accent" edges={['top', 'bottom']}>
      <TitleBar title="settings" navigation="back" />
      <ScrollContent>
        <Surface onPress={() => router.push('/settings/profile')}>
          <SummaryRow
            leading={<Avatar member={toOwnMember(user)} size={60} />}
            title={user.displayName}
            subtitle={user.email}
          />
        </Surface>
        {details?.isEmailVerified === false && (
          <Notice
            icon="mail-unread-outline"
            color="meals"
            message="Your email isn't verified yet"
            onPress={() => router.push('/settings/email')}
          />
        )}
        {scope && <CoupleGroup scope={scope} />}
        <ArchiveGroup />
        <PreferenceGroups preferences={user} />
        <SettingsGroup title="Account">
          <ButtonRow
            icon="key"
            color="textSecondary"
            title={details?.hasPassword === false ? 'Set a password' : 'Change password'}
            subtitle="We'll email you a link"
            onPress={() => emailPasswordReset(user.email)}
          />
          {scope && (
            <ButtonRow
              icon="unlink"
              color="danger"
              title="Unlink partner"
              onPress={() => router.push('/settings/unlink')}
            />
          )}
          <ButtonRow
            icon="trash"
            color="danger"
            title="Delete account"
            onPress={() => router.push('/settings/delete-account')}
          />
        </SettingsGroup>
        <ActionButton
          variant="secondary"
          icon="log-out-outline"
          label="Sign out"
          onPress={() => signOut().catch(showErrorToast)}
        />
      </ScrollContent>
    </Screen>
  );
}
