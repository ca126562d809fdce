import { hasErrorCode } from '@solapa/contract';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './errors';

export interface ToastContent {
  tone: 'success' | 'error' | 'info';
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const needsReadingTime = content.action !== undefined || content.tone === 'error';
  Toast.show({ type: 'solapa', props: content, visibilityTime: needsReadingTime ? 7000 : 3000 });
  AccessibilityInfo.announceForAccessibility(
    [content.title, content.detail].filter(Boolean).join('. '),
  );
}

export function showErrorToast(error: unknown): void {
  // The session manager announces an expired session itself.
  if (hasErrorCode(error, 'unauthenticated')) return;
  if (hasErrorCode(error, 'unreachable'))
    showToast({
      tone: 'error',
      title: 'Sin conexión',
      detail: 'Probá de nuevo cuando vuelva la señal.',
    });
  else showToast({ tone: 'error', title: 'No se pudo', detail: getErrorMessage(error) });
}
