import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { ActionButton } from '@/components/shared/ActionButton';
import { useSubmit } from '@/components/shared/form/useSubmit';
import { navigateBack } from '@/components/shared/navigateBack';
import { ErrorNotice } from '@/components/shared/Notice';
import { Skeleton } from '@/components/shared/Skeleton';
import { MAGIC_LINK_LIFETIME_MINUTES } from '@/lib/domain/account';
import { useAccountStatus, useAccountStore } from '@/lib/stores/accountStore';
import { redeemMagicLink, signOut } from '@/lib/stores/authActions';
import { getFirstRoute } from '@/lib/stores/firstRoute';
import type { MagicLinkResult } from '@/types/account';

import { AuthScreen } from './AuthScreen';
import { MagicLinkRequest } from './MagicLinkRequest';

const refusalTexts = {
  expired: {
    title: 'link expired',
    message: `A sign-in link lasts ${MAGIC_LINK_LIFETIME_MINUTES} minutes. We can send you a new one.`,
  },
  used: {
    title: 'link already used',
    message: 'A sign-in link works once. We can send you a new one.',
  },
  unknown: {
    title: "link doesn't work",
    message: 'It may be old or incomplete. We can send you a new one.',
  },
};

/** Redeems `token` once on mount, then leaves or says why it could not. */
export function MagicLinkRedemption({ token }: { token: string }) {
  const isSignedIn = useAccountStatus() !== 'signedOut';
  const currentEmail = useAccountStore(({ user, authUser }) => (user ?? authUser)?.email);
  const [result, setResult] = useState<MagicLinkResult>();
  const { submit, isSubmitting, submitError } = useSubmit(async () => {
    if (result?.status === 'otherAccount' && isSignedIn && !(await signOut())) return;
    setResult(await redeemMagicLink(token));
  });

  const submitOnMount = useEffectEvent(submit);
  useEffect(() => void submitOnMount(), []);

  // Only a user who stayed signed in has a screen to return to: signing in closes the others.
  const [hasBeenSignedOut, setHasBeenSignedOut] = useState(false);
  if (!isSignedIn && !hasBeenSignedOut) setHasBeenSignedOut(true);
  const isComplete = result?.status === 'redeemed' && isSignedIn;
  useEffect(() => {
    if (!isComplete) return;
    if (hasBeenSignedOut) router.replace(getFirstRoute());
    else navigateBack();
  }, [isComplete, hasBeenSignedOut]);

  if (result?.status === 'otherAccount') {
    return (
      <AuthScreen
        title="switch account?"
        message="This link is for another address."
        footer={
          <>
            <ErrorNotice message={submitError} />
            <ActionButton label="Switch account" isBusy={isSubmitting} onPress={submit} />
            <ActionButton variant="text" label="Not now" onPress={navigateBack} />
          </>
        }
      >
        <SettingsGroup>
          <SettingsRow icon="person" title="Signed in as" subtitle={currentEmail} />
          <SettingsRow icon="link" color="partner" title="Switch to" subtitle={result.email} />
        </SettingsGroup>
      </AuthScreen>
    );
  }
  if (result && result.status !== 'redeemed') {
    return (
      <MagicLinkRequest
        {...refusalTexts[result.status]}
        initialEmail={result.status === 'unknown' ? '' : result.email}
        sendLabel="Send a new link"
      />
    );
  }
  return (
    <AuthScreen
      title="welcome"
      message={submitError ? "We couldn't sign you in yet." : 'Signing you in…'}
      hasBackButton={submitError !== null}
      footer={submitError ? <ActionButton label="Try again" onPress={submit} /> : null}
    >
      {submitError ? <ErrorNotice message={submitError} /> : <Skeleton heights={[52]} />}
    </AuthScreen>
  );
}
