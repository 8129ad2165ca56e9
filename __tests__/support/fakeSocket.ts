import type {Server as HttpServer} from 'node:http';
import {Server} from 'socket.io';
import type {SocketAck} from '../../src/services/generatedApi';

type EventHandler = (payload: unknown) => SocketAck | Promise<SocketAck>;

/**
 * Runs a Socket.IO server that sends `ready` on connection, records incoming
 * events and acknowledges them, with `{}` unless a handler is registered.
 */
export function attachFakeSocket(httpServer: HttpServer) {
  const server = new Server(httpServer, {serveClient: false});
  const handlers = new Map<string, EventHandler>();
  const receivedEvents: {name: string; payload: unknown}[] = [];

  server.on('connection', socket => {
    socket.onAny(async (name, payload, acknowledge) => {
      receivedEvents.push({name, payload});
      const ack = await handlers.get(name)?.(payload);
      acknowledge?.(ack ?? {});
    });
    socket.emit('ready');
  });

  return {
    handle: (name: string, handler: EventHandler) =>
      handlers.set(name, handler),
    emit: (name: string, ...payload: unknown[]) =>
      server.emit(name, ...payload),
    getPayloads: (name: string) =>
      receivedEvents
        .filter(event => event.name === name)
        .map(event => event.payload),
    /** Closes the transports, as a server restart does. Clients then reconnect. */
    dropConnections: () =>
      server.sockets.sockets.forEach(socket => socket.conn.close()),
    /** Also closes `httpServer`. */
    close: () => server.close(),
  };
}

export type FakeSocket = ReturnType<typeof attachFakeSocket>;
