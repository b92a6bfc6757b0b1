import { type AudioPlayer, setAudioModeAsync, useAudioPlayer } from "expo-audio";
import { useEffect, useEffectEvent, useRef } from "react";
import { playImpactHaptic, playSuccessHaptic } from "@/shared/haptics";
import countdownSound from "../../../../assets/sounds/countdown.wav";
import finishedSound from "../../../../assets/sounds/finished.wav";
import restSound from "../../../../assets/sounds/rest.wav";
import workSound from "../../../../assets/sounds/work.wav";
import { getCue, type TimerCue, type TimerStatus } from "../helpers/timerStatus";

/** iOS otherwise deactivates the audio session after each sound, which delays the next. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

async function playFromStart(player: AudioPlayer): Promise<void> {
  await player.seekTo(0);
  player.play();
}

/** Marks each change of phase, and the three seconds before it, with a haptic and a sound. */
export function useTimerCues(status: TimerStatus, isMuted: boolean): void {
  const players: Record<TimerCue, AudioPlayer> = {
    countdown: useAudioPlayer(countdownSound, PLAYER_OPTIONS),
    work: useAudioPlayer(workSound, PLAYER_OPTIONS),
    rest: useAudioPlayer(restSound, PLAYER_OPTIONS),
    finished: useAudioPlayer(finishedSound, PLAYER_OPTIONS),
  };
  const previousStatus = useRef(status);

  const playCue = useEffectEvent((cue: TimerCue) => {
    if (cue === "countdown") {
      playImpactHaptic();
    } else {
      playSuccessHaptic();
    }
    if (!isMuted) {
      // A phone call can take the audio session, and leaving the screen releases the player. The timer needs neither.
      playFromStart(players[cue]).catch(() => undefined);
    }
  });

  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
  }, []);

  useEffect(() => {
    const cue = getCue(previousStatus.current, status);
    previousStatus.current = status;
    if (cue) {
      playCue(cue);
    }
  }, [status]);
}
