import { createMagicLinkPage } from '@/functions/src/account/magicLinkPage';
import { createFunctions } from '@/functions/src/createFunctions';
import { createSmtpMailer } from '@/functions/src/services/mailer';

import { initializeAdminApp } from '../adminApp';
import { createFakeMealAnalyzer } from '../fakes/fakeMealAnalyzer';
import { fakePushSender } from '../fakes/fakePushSender';
import { PROJECT_ID } from '../project';
import { ports } from '../scripts/environment';

initializeAdminApp();

const functions = createFunctions({
  pushSender: fakePushSender,
  mailer: createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${ports.smtp}`,
    from: 'Twofold <hello@example.test>',
    magicLinkUrl: `http://127.0.0.1:${ports.functions}/${PROJECT_ID}/us-central1/openMagicLink`,
  }),
  mealAnalyzer: createFakeMealAnalyzer(),
  iceConfiguration: { stunUrls: [], turn: null },
});

// The emailed link opens the browser preview instead of twofold://.
const openMagicLink = createMagicLinkPage(`http://localhost:${ports.app}/magic-link`);

module.exports = { ...functions, openMagicLink };
