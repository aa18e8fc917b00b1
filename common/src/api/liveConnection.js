const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;
// The server sends a heartbeat every 20 s, so a longer silence means a dead connection.
const SILENCE_TIMEOUT_MS = 45_000;
const ACCESS_CLOSE_CODES = [4401, 4403];

/**
 * Keeps a WebSocket to the workspace's change signal open, reconnecting with backoff. Returns a function that closes it.
 *
 * @param {object} options
 * @param {(sequence: number) => void} options.onSequence Called on each connection, advance and heartbeat.
 * @param {() => void} [options.onDisconnect]
 * @param {() => void} [options.onAccessChange] Called when the session ended, or the role or membership changed.
 */
export function openLiveConnection({ baseUrl, token, workspaceId, onSequence, onDisconnect, onAccessChange }) {
  let socket = null;
  let timer = null;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;

  function closeSocket() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    timer = setTimeout(openSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    onDisconnect?.();
  }

  function restartSilenceTimer() {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, SILENCE_TIMEOUT_MS);
  }

  function openSocket() {
    socket = new WebSocket(`${baseUrl.replace(/^http/, "ws")}/live`);
    restartSilenceTimer();
    socket.onopen = () => socket.send(JSON.stringify({ token, workspaceId }));
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      restartSilenceTimer();
      onSequence(JSON.parse(data).sequence);
    };
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      if (ACCESS_CLOSE_CODES.includes(code)) onAccessChange?.();
    };
  }

  openSocket();
  return closeSocket;
}
