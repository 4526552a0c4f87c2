import { setImmediate as flushTasks } from 'node:timers/promises';

import { getSettings } from '@/lib/settings/settings';
import type { NetworkInterface } from '@/services/network';

import type { NodeServices } from '../../../../dev/node/create-node-services';
import { createTestPcLink, type TestPcLink } from '../../../../dev/pc-link/create-test-pc-link';
import { readResponse } from '../../../../dev/pc-link/test-client';

// These addresses are data for the in-memory TCP service. No socket is opened.
const WIFI = { name: 'wlan0', address: '192.168.0.24' };
const HOTSPOT = { name: 'bridge100', address: '172.20.10.1' };
const CELLULAR = { name: 'rmnet_data0', address: '10.20.30.40' };
const FIVE_MINUTES_MS = 300_000;

let link: TestPcLink;
let services: NodeServices;

beforeEach(async () => {
  link = await createTestPcLink();
  services = link.context.services;
  services.network.setState({ interfaces: [CELLULAR, WIFI] });
});

afterEach(() => jest.restoreAllMocks());

async function expectStopped(stopReason: string | null): Promise<void> {
  await flushTasks();
  expect(link.controller.getState()).toEqual({ status: 'off', stopReason });
  expect(link.tcp.listeners.size).toBe(0);
  expect(services.system.keepAwakeTags.size).toBe(0);
}

describe('starting', () => {
  it('listens on port 8420 of the Wi-Fi address and keeps the screen on', async () => {
    await link.controller.start();

    expect([...link.tcp.listeners.keys()]).toEqual(['192.168.0.24:8420']);
    expect(services.system.keepAwakeTags.size).toBe(1);
  });

  it('prefers the hotspot', async () => {
    services.network.setState({ interfaces: [CELLULAR, WIFI, HOTSPOT] });

    await link.controller.start();

    expect(link.getInfo().address).toBe('172.20.10.1:8420');
  });

  it.each<NetworkInterface>([
    CELLULAR,
    { name: 'pdp_ip0', address: '10.1.1.1' },
    { name: 'ccmni0', address: '100.70.1.1' },
    { name: 'tun0', address: '10.8.0.2' },
    { name: 'utun3', address: '192.168.9.2' },
    { name: 'v4-wlan0', address: '192.0.0.4' },
    { name: 'en2', address: '169.254.7.7' },
    { name: 'wlan0', address: '0.0.0.0' },
    { name: 'wlan0', address: '203.0.113.5' },
  ])('never binds $name at $address', async (networkInterface) => {
    services.network.setState({ interfaces: [networkInterface] });

    await link.controller.start();

    await expectStopped(null);
  });

  it('takes a free port and stores it if the stored one is in use', async () => {
    link.tcp.occupiedPorts.add(8420);

    await link.controller.start();

    expect(link.getInfo().address).toBe('192.168.0.24:50000');
    expect((await getSettings(link.context)).pcPort).toBe(50_000);
  });

  it('draws a new PIN each time', async () => {
    const randomSpy = jest.spyOn(services.crypto, 'getRandomBytes');
    randomSpy.mockReturnValue(Uint8Array.of(1, 2, 3, 4, 5, 6));
    await link.controller.start();
    await link.controller.stop();

    randomSpy.mockReturnValue(Uint8Array.of(0, 0, 7, 8, 9, 0));
    await link.controller.start();

    expect(link.getInfo().pin).toBe('007890');
  });

  it('reports a listener that cannot start', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(link.tcp, 'listen').mockRejectedValue(new Error('native module is missing'));

    await link.controller.start();

    await expectStopped('failed');
  });

  it('starts one server for two quick calls', async () => {
    await Promise.all([link.controller.start(), link.controller.start()]);

    expect(link.tcp.listeners.size).toBe(1);
  });

  it('ends off when it is stopped while starting', async () => {
    await Promise.all([link.controller.start(), link.controller.stop()]);

    await expectStopped(null);
  });
});

describe('while serving', () => {
  beforeEach(() => link.controller.start());

  it('counts browsers until their sessions expire', async () => {
    await link.createClient().signIn(link.getInfo().pin);
    await link.createClient().signIn(link.getInfo().pin);
    expect(link.getInfo().browserCount).toBe(2);

    services.clock.advance(30 * 60_000);
    await flushTasks();

    expect(link.getInfo().browserCount).toBe(0);
  });

  it.each([
    ['Wi-Fi is lost', [CELLULAR]],
    ['the address changes', [{ ...WIFI, address: '192.168.5.9' }]],
    ['cellular takes over the address', [{ ...CELLULAR, address: WIFI.address }]],
  ])('stops when %s', async (_description, interfaces) => {
    services.network.setState({ interfaces });

    await expectStopped('networkChanged');
  });

  it('notices a network change that the system does not report', async () => {
    jest.spyOn(services.network, 'getNetworkInterfaces').mockResolvedValue([]);

    services.clock.advance(3000);

    await expectStopped('networkChanged');
  });

  it('continues when only another interface changes', async () => {
    services.network.setState({ interfaces: [WIFI, HOTSPOT] });
    await flushTasks();

    expect(link.getInfo().address).toBe('192.168.0.24:8420');
  });

  it('stops when the listener fails', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);

    link.tcp.listeners.get('192.168.0.24:8420')!.onError(new Error('socket closed'));

    await expectStopped('failed');
  });
});

describe('in the background', () => {
  beforeEach(async () => {
    await link.controller.start();
    services.lifecycle.setState('background');
  });

  it('still answers at five minutes', async () => {
    services.clock.advance(FIVE_MINUTES_MS);

    expect((await link.createClient().sendRequest('GET /auth')).status).toBe(200);
  });

  it('stops after five minutes', async () => {
    services.clock.advance(FIVE_MINUTES_MS + 1);

    await expectStopped('background');
  });

  it('refuses a late connection while timers are frozen', async () => {
    services.clock.advanceWithoutTimers(FIVE_MINUTES_MS + 1);

    expect(link.createClient().connect().isClosed).toBe(true);
    await expectStopped('background');
  });

  it('refuses a late request on an earlier connection while timers are frozen', async () => {
    const client = link.createClient();
    const connection = client.connect();
    services.clock.advanceWithoutTimers(FIVE_MINUTES_MS + 1);

    connection.sendToServer(client.encodeRequest('GET /auth'));

    expect((await readResponse(connection)).bytes).toHaveLength(0);
    await expectStopped('background');
  });

  it('stops on a late resume while timers are frozen', async () => {
    services.clock.advanceWithoutTimers(FIVE_MINUTES_MS + 1);

    services.lifecycle.setState('active');

    await expectStopped('background');
  });

  it('counts from zero after each resume', async () => {
    services.clock.advance(FIVE_MINUTES_MS);
    services.lifecycle.setState('active');
    services.lifecycle.setState('background');
    services.clock.advance(FIVE_MINUTES_MS);
    await flushTasks();

    expect(link.controller.getState().status).toBe('on');
  });

  it('listens again on resume, with the same sessions, after the listener was lost', async () => {
    const client = link.createClient();
    await client.signIn(link.getInfo().pin);
    link.tcp.listeners.get(client.serverAddress)!.onError(new Error('socket closed'));
    link.tcp.listeners.clear();

    services.lifecycle.setState('active');
    await flushTasks();

    expect((await client.sendRequest('GET /records')).status).toBe(200);
  });

  it('keeps its port on resume although the system releases it late', async () => {
    link.tcp.occupiedPorts.add(8420);
    services.lifecycle.setState('active');
    await flushTasks();

    link.tcp.occupiedPorts.clear();
    services.clock.advance(100);
    await flushTasks();

    expect([...link.tcp.listeners.keys()]).toEqual(['192.168.0.24:8420']);
  });
});
