import type { Mailer } from '../services/mailer';
import { acceptInvite, previewInvite } from './pairing';
import { createProfile, onUserUpdated } from './profile';

export function createAccountFunctions(_mailer: Mailer | null) {
  return { createProfile, onUserUpdated, previewInvite, acceptInvite };
}
