import type { ComponentProps } from 'react';

import { MAGIC_LINK_LIFETIME_MINUTES } from '@/lib/domain/account';
import { requestMagicLink } from '@/lib/stores/authActions';

import { EmailRequestScreen } from './EmailRequestScreen';

type MagicLinkRequestProps = Omit<
  ComponentProps<typeof EmailRequestScreen>,
  'onSend' | 'formatSentMessage'
>;

export function formatLinkSentMessage(email: string): string {
  return `We sent a link to ${email}. Open it on this phone within ${MAGIC_LINK_LIFETIME_MINUTES} minutes.`;
}

export function MagicLinkRequest(props: MagicLinkRequestProps) {
  return (
    <EmailRequestScreen
      {...props}
      onSend={requestMagicLink}
      formatSentMessage={formatLinkSentMessage}
    />
  );
}
