import "./watch.css";
import { useState } from "react";
import { useStore } from "zustand";
import { Face } from "./face";
import { wearWatch } from "./worn-watch";

/** The watch of the phone whose frame is named by `?phone=`, above controls for its wearer. */
export function WatchPage() {
  const [{ wrist, wearer }] = useState(() =>
    wearWatch(new URLSearchParams(location.search).get("phone") ?? ""),
  );
  const { inReach, bpm } = useStore(wearer);

  return (
    <main className="watch">
      <Face wrist={wrist} pulse={bpm} />
      <label>
        In reach of the phone
        <input
          type="checkbox"
          checked={inReach}
          onChange={({ target }) => wearer.setState({ inReach: target.checked })}
        />
      </label>
      <label>
        Pulse
        <input
          type="range"
          min={50}
          max={200}
          value={bpm}
          onChange={({ target }) => wearer.setState({ bpm: target.valueAsNumber })}
        />
      </label>
    </main>
  );
}
