import tcpSocket from 'react-native-tcp-socket';

import { AddressInUseError, type TcpConnection } from '../../tcp';
import { createTcpService } from '../tcp';
import {
  acceptPeer,
  closeFromPeer,
  failServer,
  isSocketOpen,
  nativeState,
  runNativeTasks,
} from './mocks/android-tcp-sockets';

jest.mock('react-native', () => jest.requireActual('./mocks/android-tcp-sockets'));

const encodeText = (text: string) => new TextEncoder().encode(text);

async function listen() {
  const connections: TcpConnection[] = [];
  const onError = jest.fn();
  const started = createTcpService(() => tcpSocket).listen({
    host: '127.0.0.1',
    port: 8420,
    onConnection: (connection) => connections.push(connection),
    onError,
  });
  setImmediate(runNativeTasks);
  return { listener: await started, connections, onError };
}

async function connect() {
  const server = await listen();
  const socketId = acceptPeer();
  runNativeTasks();
  return { ...server, socketId, connection: server.connections[0]! };
}

describe("TCP service on react-native-tcp-socket's Android behavior", () => {
  it('sends queued writes before it ends the connection', async () => {
    const { connection, socketId } = await connect();
    void connection.write(encodeText('head'));
    void connection.write(encodeText('body'));
    connection.end();
    runNativeTasks();
    expect([nativeState.sentText, isSocketOpen(socketId)]).toEqual(['headbody', false]);
  });

  it('does not write to a socket that the peer has closed', async () => {
    const { connection, socketId } = await connect();
    closeFromPeer(socketId);
    runNativeTasks();
    await expect(connection.write(encodeText('late'))).resolves.toBeUndefined();
  });

  it('resolves a write whose callback never runs because the peer closed', async () => {
    const { connection, socketId } = await connect();
    nativeState.isPeerStalled = true;
    const write = connection.write(encodeText('queued'));
    closeFromPeer(socketId);
    runNativeTasks();
    await expect(write).resolves.toBeUndefined();
  });

  it('closes the native server only once', async () => {
    const { listener } = await connect();
    await listener.close();
    await expect(listener.close()).resolves.toBeUndefined();
  });

  it('does not close a server that the library closed after an error', async () => {
    const { listener } = await connect();
    failServer('Software caused connection abort');
    runNativeTasks();
    await expect(listener.close()).resolves.toBeUndefined();
  });

  it('reports an error that occurs after the start', async () => {
    const { onError } = await listen();
    failServer('Software caused connection abort');
    runNativeTasks();
    expect(onError).toHaveBeenCalledWith(new Error('Software caused connection abort'));
  });

  it('destroys a socket that was accepted just before close', async () => {
    const { listener, connections } = await listen();
    const socketId = acceptPeer();
    await listener.close();
    runNativeTasks();
    expect([connections, isSocketOpen(socketId)]).toEqual([[], false]);
  });

  it('recognizes an address in use by its message', async () => {
    nativeState.listenError = 'bind failed: EADDRINUSE (Address already in use)';
    await expect(listen()).rejects.toThrow(AddressInUseError);
  });
});
