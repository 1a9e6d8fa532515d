import { createHash } from 'node:crypto';

import { onRequest } from 'firebase-functions/https';

import { renderBrandedPage } from './brandedPage';

const SCRIPT =
  "document.querySelector('a').href += '?token=' + encodeURIComponent(location.hash.slice(1))";
const SCRIPT_HASH = createHash('sha256').update(SCRIPT).digest('base64');

/**
 * Serves the page that the email links to, because mail apps may not link a custom scheme. It only
 * hands the token on to `appUrl`, so a mail scanner that loads it consumes nothing.
 */
export function createMagicLinkPage(appUrl: string) {
  const html = renderBrandedPage({
    title: 'almost there',
    message: 'Open the app to finish signing in.',
    buttonLabel: 'Open Twofold',
    buttonUrl: appUrl,
    footnote: 'Nothing happening? Open the email on the phone that has Twofold.',
    script: SCRIPT,
  });
  return onRequest((_request, response) => {
    response
      .set(
        'Content-Security-Policy',
        `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${SCRIPT_HASH}'`,
      )
      .send(html);
  });
}
