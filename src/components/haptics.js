import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** Plays the light tap that confirms a save. A device without haptics rejects, which must not fail the save. */
export function playSaveHaptic() {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
