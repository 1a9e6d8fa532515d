import { Alert, Linking, Share } from 'react-native';

import type { Confirmation } from '@/types/services';

import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFileStore } from './fileStore';
import { devicePhotoPicker } from './photoPicker';

function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

/** The adapters that need a phone but no configuration. */
export const deviceServices = {
  fileStore: deviceFileStore,
  photoPicker: devicePhotoPicker,
  DatePicker: DeviceDatePicker,
  requestConfirmation,
  openSystemSettings: () => Linking.openSettings(),
  async shareText(message: string) {
    await Share.share({ message });
  },
};
