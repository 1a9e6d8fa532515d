import { BrowserDatePicker } from './BrowserDatePicker';
import { requestBrowserConfirmation } from './browserDialog';
import { browserFileStore } from './browserFileStore';
import { browserPhotoPicker } from './browserPhotoPicker';

/** The browser's equivalents of `deviceServices`. */
export const browserServices = {
  fileStore: browserFileStore,
  photoPicker: browserPhotoPicker,
  DatePicker: BrowserDatePicker,
  requestConfirmation: requestBrowserConfirmation,
  shareText: (text: string) => navigator.clipboard.writeText(text),
  openSystemSettings: async () => console.info("On a phone, this opens the app's system settings."),
};
