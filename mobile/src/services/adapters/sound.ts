import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

const playersByModuleId = new Map<number, AudioPlayer>();

export async function playSound(moduleId: number): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  const player = playersByModuleId.get(moduleId) ?? createAudioPlayer(moduleId);
  playersByModuleId.set(moduleId, player);
  // A player stays at the end position after playback.
  await player.seekTo(0);
  player.play();
}
