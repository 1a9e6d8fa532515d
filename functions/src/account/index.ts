import type { Mailer } from '../services/mailer';
import { correctEmail } from './correctEmail';
import { runDailyPurge } from './dailyPurge';
import { deleteAccount } from './deletion';
import { createRequestMagicLink, redeemMagicLink } from './magicLink';
import { createMagicLinkPage } from './magicLinkPage';
import { acceptInvite, previewInvite } from './pairing';
import { createProfile, onUserUpdated } from './profile';
import { updateStartDate } from './startDate';
import { unlinkPartner } from './unlinking';

export function createAccountFunctions(mailer: Mailer | null) {
  return {
    requestMagicLink: createRequestMagicLink(mailer),
    openMagicLink: createMagicLinkPage('twofold://magic-link'),
    redeemMagicLink,
    createProfile,
    onUserUpdated,
    correctEmail,
    previewInvite,
    acceptInvite,
    updateStartDate,
    unlinkPartner,
    deleteAccount,
    runDailyPurge,
  };
}
