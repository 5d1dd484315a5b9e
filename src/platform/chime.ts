import { once } from 'es-toolkit/function/once';
import type { AudioPlayer } from 'expo-audio';

const loadPlayer = once(async (): Promise<AudioPlayer> => {
  const { createAudioPlayer, setAudioModeAsync } = await import('expo-audio');
  // The chime has its own switch in Settings, so like any timer it ignores the silent switch.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  return createAudioPlayer(require('../../assets/chime.wav'));
});

export function playChime(): void {
  loadPlayer()
    .then(async (player) => {
      await player.seekTo(0);
      player.play();
    })
    .catch(console.warn);
}
