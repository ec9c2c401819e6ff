const ABNORMAL_CLOSE_CODE = 1006;

/** An in-process `SocketTransport`. Every frame takes `latencyMs`, and is lost if its connection drops first. */
export function createSocketEmitter({ latencyMs = 20 } = {}) {
  let connection;

  function transmit(target, deliver) {
    if (!target || target.isStalled) return;
    setTimeout(() => target === connection && deliver(), latencyMs);
  }

  const emitter = {
    /** Every handshake, as `{ accessToken, timestamp }`. */
    handshakes: [],
    /** Every client event that reached the server. */
    receivedEvents: [],
    acceptsConnections: true,
    /** Replace this to act as the server. */
    onClientEvent: () => undefined,

    transport(options) {
      const opened = { ...options, isOpen: false, isStalled: false };
      connection = opened;
      emitter.handshakes.push({ accessToken: options.accessToken, timestamp: Date.now() });
      transmit(opened, () => {
        if (!emitter.acceptsConnections) return emitter.dropConnection();
        opened.isOpen = true;
        opened.onOpen();
      });
      return {
        sendEvent: (event) => transmit(opened, () => receiveEvent(event)),
        close() {
          if (connection === opened) connection = undefined;
        },
      };
    },

    isOpen: () => connection?.isOpen ?? false,
    getReceivedEvents: (type) => emitter.receivedEvents.filter((event) => event.type === type),
    emitEvent(event) {
      if (emitter.isOpen()) transmit(connection, () => connection.onEvent(event));
    },
    dropConnection: (closeCode = ABNORMAL_CLOSE_CODE) => connection?.onClose(closeCode),
    /** The current connection loses every later frame, without a close event. */
    stallConnection() {
      if (connection) connection.isStalled = true;
    },
  };

  function receiveEvent(event) {
    emitter.receivedEvents.push(event);
    if (event.type === 'ping') emitter.emitEvent({ type: 'pong' });
    else emitter.onClientEvent(event);
  }

  return emitter;
}
