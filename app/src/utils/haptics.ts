import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { ignoreError } from './errors';

export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
}
