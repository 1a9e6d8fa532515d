import { MAGIC_LINK_LIFETIME_MINUTES } from '@/lib/domain/account';

import { renderBrandedPage } from './brandedPage';

const MESSAGE = `Open this on the phone that has Twofold. The link works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes.`;
const FOOTNOTE = "Didn't ask for it? Ignore this email, and don't forward it to anyone.";

export function renderMagicLinkEmail(linkUrl: string) {
  return {
    subject: 'Your Twofold sign-in link',
    text: `${MESSAGE}\n\n${linkUrl}\n\n${FOOTNOTE}\n`,
    html: renderBrandedPage({
      title: 'your sign-in link',
      message: MESSAGE,
      buttonLabel: 'Sign in to Twofold',
      buttonUrl: linkUrl,
      footnote: FOOTNOTE,
    }),
  };
}
