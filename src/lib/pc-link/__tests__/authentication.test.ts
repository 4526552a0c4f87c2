import {
  getWrongPin,
  startTestPcLink,
  type TestPcLink,
} from '../../../../dev/pc-link/create-test-pc-link';
import { readResponse, type TestClient } from '../../../../dev/pc-link/test-client';
import { PinVerifier } from '../pin-verifier';

const MINUTE_MS = 60_000;

let link: TestPcLink;
let client: TestClient;

beforeEach(async () => {
  ({ client, ...link } = await startTestPcLink());
});

async function enterWrongPins(guesser: TestClient, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await guesser.signIn(getWrongPin(link.getInfo().pin));
  }
}

async function getListStatus(reader: TestClient): Promise<number> {
  return (await reader.sendRequest('GET /records')).status;
}

describe('the PIN', () => {
  it('takes its six digits from unbiased random bytes', () => {
    const batches = [
      [250, 255, 10, 21, 32, 43],
      [54, 249, 1, 1, 1, 1],
    ];
    const { clock, crypto } = link.context.services;
    const getRandomBytes = () => Uint8Array.from(batches.shift()!);

    const verifier = new PinVerifier({ clock, crypto: { ...crypto, getRandomBytes } }, jest.fn());

    expect(verifier.pin).toBe('012349');
  });

  it('is refused with the attempts left when it is wrong', async () => {
    const response = await client.signIn(getWrongPin(link.getInfo().pin));

    expect(response.status).toBe(401);
    expect(response.body).toMatchObject({ error: { code: 'wrongPin' }, attemptsLeft: 4 });
  });

  it.each([
    ['a prefix', (pin: string) => pin.slice(0, 5)],
    ['a longer string', (pin: string) => `${pin}0`],
    ['an empty string', () => ''],
  ])('is not matched by %s', async (_description, createGuess) => {
    expect((await client.signIn(createGuess(link.getInfo().pin))).status).toBe(401);
  });

  it.each([[{}], [{ pin: 123456 }], [{ pin: ['123456'] }], [null]])(
    'cannot be given as %j',
    async (body) => {
      expect((await client.sendRequest('POST /auth', { body })).status).toBe(400);
    },
  );

  it('is replaced after 20 failures from any addresses, and no sooner', async () => {
    const { pin } = link.getInfo();
    jest
      .spyOn(link.context.services.crypto, 'getRandomBytes')
      .mockReturnValueOnce(Uint8Array.from(getWrongPin(pin), Number));
    for (let index = 0; index < 19; index += 1) {
      await enterWrongPins(link.createClient(`127.0.1.${index}`), 1);
    }
    expect(link.getInfo()).toMatchObject({ pin, isPinReplaced: false });

    await enterWrongPins(client, 1);

    expect(link.getInfo()).toMatchObject({ pin: getWrongPin(pin), isPinReplaced: true });
    expect((await link.createClient().signIn(pin)).status).toBe(401);
  });
});

describe('the lockout', () => {
  it('refuses the right PIN after five wrong ones', async () => {
    await enterWrongPins(client, 5);

    const response = await client.signIn(link.getInfo().pin);

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '300' } });
  });

  it('lasts five minutes, whatever is tried meanwhile', async () => {
    await enterWrongPins(client, 5);

    link.context.services.clock.advance(5 * MINUTE_MS - 1);
    expect((await client.signIn(link.getInfo().pin)).headers['retry-after']).toBe('1');
    link.context.services.clock.advance(1);
    expect((await client.signIn(link.getInfo().pin)).status).toBe(200);
  });

  it('applies again after five more wrong PINs', async () => {
    await enterWrongPins(client, 5);
    link.context.services.clock.advance(5 * MINUTE_MS);

    await enterWrongPins(client, 5);

    expect((await client.signIn(link.getInfo().pin)).status).toBe(429);
  });

  it('is reported to a page that was reloaded', async () => {
    await enterWrongPins(client, 5);
    link.context.services.clock.advance(MINUTE_MS);

    const { body } = await link.createClient().sendRequest('GET /auth');

    expect(body).toEqual({ attemptsLeft: 0, retryAfterSec: 240 });
  });

  it('leaves other addresses alone', async () => {
    await enterWrongPins(client, 5);

    expect((await link.createClient('127.0.0.3').signIn(link.getInfo().pin)).status).toBe(200);
  });

  it('compares only five of many guesses whose heads all arrive first', async () => {
    const body = { pin: getWrongPin(link.getInfo().pin) };
    const request = client.encodeRequest('POST /auth', { body });
    const connections = Array.from({ length: 30 }, () => client.sendBytes(request.subarray(0, -1)));
    await client.sendRequest('GET /auth');

    connections.forEach((connection) => connection.sendToServer(request.subarray(-1)));
    const responses = await Promise.all(connections.map(readResponse));

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(25);
  });
});

describe('a session', () => {
  it('has a token of 256 bits', () => {
    expect(client.token).toMatch(/^[0-9a-f]{64}$/);
  });

  it.each([
    'GET /status',
    'GET /records',
    'POST /records',
    'GET /records/a',
    'PUT /records/a',
    'DELETE /records/a',
    'GET /upcoming',
    'GET /labels',
    'POST /attachments',
    'GET /attachments/a',
    'GET /attachments/a/thumbnail',
    'DELETE /attachments/a',
    'POST /auth/refresh',
    'DELETE /auth',
  ])('is required for %s', async (route) => {
    expect((await link.createClient().sendRequest(route)).status).toBe(401);
  });

  it('works only from the address that signed in', async () => {
    const otherClient = link.createClient('127.0.0.3');
    otherClient.token = client.token;

    expect(await getListStatus(otherClient)).toBe(401);
    expect(await getListStatus(client)).toBe(200);
  });

  it('ends when the server stops', async () => {
    await link.controller.stop();
    await link.controller.start();

    expect(await getListStatus(client)).toBe(401);
  });

  it('ends on sign-out', async () => {
    await client.sendRequest('DELETE /auth');

    expect(await getListStatus(client)).toBe(401);
    expect(link.getInfo().browserCount).toBe(0);
  });

  it('expires after 30 idle minutes', async () => {
    link.context.services.clock.advanceWithoutTimers(30 * MINUTE_MS);

    expect(await getListStatus(client)).toBe(401);
  });

  it.each(['GET /records', 'POST /auth/refresh'])('is extended by %s', async (route) => {
    link.context.services.clock.advance(29 * MINUTE_MS);
    await client.sendRequest(route);
    link.context.services.clock.advance(29 * MINUTE_MS);

    expect(await getListStatus(client)).toBe(200);
  });

  it.each([
    ['GET /status', {}],
    ['GET /records', { 'X-Background': '1' }],
  ])('is not extended by %s with headers %j', async (route, headers) => {
    link.context.services.clock.advance(29 * MINUTE_MS);
    expect((await client.sendRequest(route, { headers })).status).toBe(200);
    link.context.services.clock.advance(MINUTE_MS);

    expect(await getListStatus(client)).toBe(401);
  });

  it('ends when it is the longest idle of more than 32', async () => {
    link.context.services.clock.advance(1);
    for (let index = 0; index < 32; index += 1)
      await link.createClient().signIn(link.getInfo().pin);

    expect(link.getInfo().browserCount).toBe(32);
    expect(await getListStatus(client)).toBe(401);
  });
});
