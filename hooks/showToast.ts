import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'info' | 'success' | 'error';

export const showToast = (message: string, kind: ToastKind = 'info'): void => {
  Toast.show({ type: kind, text1: message, visibilityTime: kind === 'success' ? 2500 : 5000 });
  AccessibilityInfo.announceForAccessibility(message);
};
