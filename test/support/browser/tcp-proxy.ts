import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Chromium's offline mode leaves WebSockets open. Disconnecting this proxy closes them. */
export async function startTcpProxy(serverUrl: string) {
  const { hostname: host, port } = new URL(serverUrl);
  const clientSockets = new Set<Socket>();
  let isDisconnected = false;
  const proxy = createServer({ noDelay: true }, (clientSocket) => {
    clientSockets.add(clientSocket);
    const serverSocket = connect({ host, port: Number(port), noDelay: true });
    pipeline(clientSocket, serverSocket, clientSocket, () => {
      clientSockets.delete(clientSocket);
      serverSocket.destroy();
    });
    if (isDisconnected) clientSocket.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setDisconnected(value: boolean) {
    isDisconnected = value;
    if (isDisconnected) for (const socket of clientSockets) socket.destroy();
  }
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setDisconnected,
    close() {
      setDisconnected(true);
      proxy.close();
    },
  };
}
