import { once } from 'node:events';
import net from 'node:net';

import { LOOPBACK_HOST, PORTS } from '../../dev/local-stack';

/**
 * Proxies one app's connections to the emulators, so that a test can close them to go offline.
 * Firestore's own `disableNetwork` does not stop transactions.
 */
export async function startEmulatorProxy() {
  const sockets = new Set<net.Socket>();
  const servers: net.Server[] = [];
  let isConnected = true;

  function forwardSocket(client: net.Socket, targetPort: number) {
    if (!isConnected) return void client.destroy();
    const emulator = net.connect(targetPort, LOOPBACK_HOST);
    for (const [source, destination] of [
      [client, emulator],
      [emulator, client],
    ]) {
      sockets.add(source);
      source.pipe(destination);
      source.on('error', () => destination.destroy());
      source.on('close', () => sockets.delete(source));
    }
  }

  async function startPortProxy(targetPort: number) {
    const server = net.createServer((client) => forwardSocket(client, targetPort));
    servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as net.AddressInfo).port;
  }

  function setConnected(value: boolean) {
    isConnected = value;
    if (!isConnected) for (const socket of sockets) socket.destroy();
  }

  return {
    ports: {
      auth: await startPortProxy(PORTS.auth),
      firestore: await startPortProxy(PORTS.firestore),
      functions: await startPortProxy(PORTS.functions),
    },
    setConnected,
    close() {
      setConnected(false);
      for (const server of servers) server.close();
    },
  };
}
