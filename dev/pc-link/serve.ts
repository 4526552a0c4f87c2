// npm run dev:pc-link [-- --port 8420 --record-count 1000]
import { parseArgs } from 'node:util';

import { openAppContext } from '@/lib/app-context';
import { getSettings } from '@/lib/settings/settings';

import { FakeClock } from '../fake-clock';
import { createNodeServices } from '../node/create-node-services';
import { createTemporaryDirectory } from '../node/create-test-services';
import { generateRecords } from '../sample-data/generate-records';
import { seedRecords } from '../sample-data/seed-records';
import { startNodePcLink } from './start-node-pc-link';

async function servePcLink(): Promise<void> {
  const { values } = parseArgs({
    options: { port: { type: 'string' }, 'record-count': { type: 'string', default: '0' } },
  });
  const services = createNodeServices(createTemporaryDirectory(), new FakeClock(Date.now(), true));
  const context = await openAppContext(services);
  await seedRecords(context, generateRecords(Number(values['record-count']), services.clock.now()));
  const { pcPort } = await getSettings(context);
  const { url, pin, controller } = await startNodePcLink(context, Number(values.port ?? pcPort));

  console.log(`PC Link: ${url} PIN ${pin}`);
  let printedPin = pin;
  controller.addListener(() => {
    const state = controller.getState();
    if (state.status !== 'on' || state.pin === printedPin) return;
    printedPin = state.pin;
    console.log(`PC Link: ${url} PIN ${printedPin}`);
  });
  // The default handlers skip the `exit` event, which removes the temporary directory.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
}

servePcLink().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
