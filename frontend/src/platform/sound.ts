import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import count from '../../assets/sounds/count.wav';
import end from '../../assets/sounds/end.wav';
import go from '../../assets/sounds/go.wav';
import turn from '../../assets/sounds/turn.wav';
import type { Sound } from './soundTones';

let players: Record<Sound, AudioPlayer> | undefined;

function playerFor(source: number | string): AudioPlayer {
  // iOS would otherwise close the audio session after each beep, and open it late for the next.
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

/** Call it from the tap that starts a timer, so that the first beep is on time. */
export function prepareSounds(): void {
  if (players) return;
  // Cues sound with the ringer off, and over the player's music.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(() => undefined);
  players = { count: playerFor(count), go: playerFor(go), turn: playerFor(turn), end: playerFor(end) };
}

export function playSound(sound: Sound): void {
  prepareSounds();
  const player = players?.[sound];
  // Every cue is also shown, so one that cannot be played does not stop the timer.
  player
    ?.seekTo(0)
    .then(() => player.play())
    .catch(() => undefined);
}
