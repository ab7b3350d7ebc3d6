const EVENTS = ['online', 'offline'];

export function onConnectionChange(listener: () => void): () => void {
  EVENTS.forEach((event) => addEventListener(event, listener));
  return () => EVENTS.forEach((event) => removeEventListener(event, listener));
}
