import { useIsFocused } from 'expo-router';
import { Modal, type ModalProps } from 'react-native';

/** A modal that hides while another screen covers its own, so it never hides an incoming call. */
export function ScreenModal({ visible = true, ...props }: ModalProps) {
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={visible && isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      {...props}
    />
  );
}
