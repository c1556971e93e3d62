import { countOf } from "@samebar/core/text/count";
import { SECOND } from "@samebar/core/time/durations";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useDebounced } from "@/hooks/use-debounced";
import { formatCountdown } from "@/lib/dates";
import { faceOf, type Wrist } from "../../app/wrist";

function useTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), SECOND / 4);
    return () => clearInterval(ticking);
  }, []);
  return now;
}

/** The layout of `FaceView.swift` and `FaceScreen.kt`. A shake stands for the tap on the wrist. */
export function Face({ wrist, pulse }: { wrist: Wrist; pulse: number }) {
  const now = useTime();
  const { set, notice, restEndsAt, waiting, ...face } = faceOf(useStore(wrist.memory), now);
  const isSettled = useDebounced(set?.key, face.settleMs) === set?.key;
  const bpm = face.readsHeartRate ? pulse : null;
  const isRested = restEndsAt !== null && restEndsAt <= now;

  return (
    <section aria-label="Watch" className="watch-face" data-rested={isRested}>
      <header>
        {restEndsAt !== null && <span role="timer">{formatCountdown(restEndsAt - now)}</span>}
        {bpm !== null && <span className="watch-heart">{bpm}</span>}
      </header>
      <div className="watch-words">
        <h1>{set?.exercise ?? notice.title}</h1>
        {set ? (
          <>
            <p className="watch-place">
              {set.place}
              {set.turn && <span data-mine={set.isMyTurn}> · {set.turn}</span>}
            </p>
            <p>
              <strong data-long={set.figure.length > 6}>{set.figure}</strong> {set.suffix}
            </p>
            <p className="watch-hint">{set.hint}</p>
          </>
        ) : (
          <p>{notice.body}</p>
        )}
      </div>
      <p role="status">{waiting > 0 && `${countOf(waiting, "set")} saved on this watch`}</p>
      {set && (
        <button disabled={!set.ticket || !isSettled} onClick={() => wrist.pressDone(bpm)}>
          Done
        </button>
      )}
    </section>
  );
}
