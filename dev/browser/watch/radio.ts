/** What joins a phone's frame to its watch's: the latest state is stored, and messages are not. */
export function radioOf(phoneName: string) {
  const name = `${phoneName}samebar-watch`;
  return {
    stateKey: `${name}-state`,
    memoryKey: `${name}-memory`,
    messages: new BroadcastChannel(name),
  };
}
