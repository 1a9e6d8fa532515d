/** User-facing text that more than one feature shows. */
export const sharedText = {
  offline: "You're offline. Changes will send later.",
  needsConnection: "We couldn't reach Twofold. Check your connection and try again.",
  unexpectedError: 'Something went wrong. Please try again.',
  changeRefused: "This change wasn't accepted. It's kept here, so you can retry or discard it.",
  localSaveFailed: "We couldn't save this on your phone. Free up some storage and try again.",
  photoUnreadable: "We couldn't read that photo. Try a JPEG, PNG or HEIC picture.",
} as const;
