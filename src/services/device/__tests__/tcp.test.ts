import { once } from 'node:events';
import net from 'node:net';
import { buffer } from 'node:stream/consumers';

import { AddressInUseError, type TcpConnection, type TcpListener } from '../../tcp';
import { createTcpService } from '../tcp';

const HOST = '127.0.0.1';
const listeners: TcpListener[] = [];

async function listen(onConnection = (_connection: TcpConnection) => {}, port = 0) {
  const options = { host: HOST, port, onConnection, onError: jest.fn() };
  const listener = await createTcpService(() => net).listen(options);
  listeners.push(listener);
  return listener;
}

async function connect() {
  let accept: (connection: TcpConnection) => void;
  const accepted = new Promise<TcpConnection>((resolve) => (accept = resolve));
  const listener = await listen((connection) => accept(connection));
  const client = net.connect(listener.port, HOST);
  const [connection] = await Promise.all([accepted, once(client, 'connect')]);
  return { listener, client, connection };
}

afterEach(() => Promise.all(listeners.splice(0).map((listener) => listener.close())));

describe('TCP service on node:net', () => {
  it("reports the peer's address", async () => {
    const { connection } = await connect();
    expect(connection.remoteAddress).toBe(HOST);
  });

  it('delivers received bytes as a plain Uint8Array', async () => {
    const { client, connection } = await connect();
    client.write(Uint8Array.of(7));
    expect(await new Promise((resolve) => connection.onData(resolve))).toStrictEqual(
      Uint8Array.of(7),
    );
  });

  it('sends every queued byte before it ends the connection', async () => {
    const { client, connection } = await connect();
    void connection.write(new Uint8Array(8_000_000));
    void connection.write(new Uint8Array(5));
    connection.end();
    expect((await buffer(client)).length).toBe(8_000_005);
  });

  it('resolves a blocked write when the peer resets the connection', async () => {
    const { client, connection } = await connect();
    const write = connection.write(new Uint8Array(32_000_000));
    client.resetAndDestroy();
    await expect(write).resolves.toBeUndefined();
  });

  it('reports closure once when an error and a close both occur', async () => {
    const { client, connection } = await connect();
    const onClose = jest.fn();
    connection.onData(jest.fn());
    connection.onClose(onClose);
    client.resetAndDestroy();
    await new Promise<void>((resolve) => connection.onClose(resolve));
    await new Promise((resolve) => setTimeout(resolve, 20));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes open connections with the listener', async () => {
    const { listener, client } = await connect();
    await listener.close();
    expect((await buffer(client)).length).toBe(0);
  });

  it('frees the port on close', async () => {
    const listener = await listen();
    await listener.close();
    expect((await listen(undefined, listener.port)).port).toBe(listener.port);
  });

  it('rejects a port that is in use', async () => {
    const { port } = await listen();
    await expect(listen(undefined, port)).rejects.toThrow(AddressInUseError);
  });

  it('rejects when the module fails to load', async () => {
    const service = createTcpService(() => {
      throw new Error('module is missing');
    });
    const options = { host: HOST, port: 0, onConnection: jest.fn(), onError: jest.fn() };
    await expect(service.listen(options)).rejects.toThrow('module is missing');
  });
});
