import type { LiveSlotsMessage, SlotList } from './apiTypes';

const INITIAL_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface SlotListener {
  onMessage(message: LiveSlotsMessage): void;
  onDisconnect(): void;
}

/** Keeps a WebSocket to `url` open, reconnecting with backoff, until the returned function is called. */
export function watchSlots(url: string, listener: SlotListener): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  // Never reset: each connection downloads the whole week, which is costly on a link that keeps dropping.
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  function openSocket() {
    socket = new WebSocket(url);
    socket.onmessage = (event: MessageEvent<string>) => listener.onMessage(JSON.parse(event.data) as LiveSlotsMessage);
    socket.onclose = () => {
      listener.onDisconnect();
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}

/** Merges changed slots into `current`, or replaces it with a complete list that is not older. */
export function applySlotUpdate(current: SlotList | null, update: LiveSlotsMessage): SlotList | null {
  const { slots, serverTime, isPartial } = update;
  if (!isPartial) {
    const isStale = current !== null && Date.parse(serverTime) < Date.parse(current.serverTime);
    return isStale ? current : { slots, serverTime };
  }
  if (!current) return null;
  const changedSlots = new Map(slots.map((slot) => [slot.id, slot]));
  return { slots: current.slots.map((slot) => changedSlots.get(slot.id) ?? slot), serverTime };
}
