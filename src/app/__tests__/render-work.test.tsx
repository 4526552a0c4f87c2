// Counts work instead of timing it, so the results do not depend on the machine.
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { markdownParser } from '@/lib/markdown/parser';
import { createItems, createRecord } from '@/lib/records/__tests__/record-helpers';
import * as cardDescriptions from '@/lib/records/describe-card';

import { createTestContext, type TestContext } from '../../../dev/node/create-test-context';
import { App } from '../app';
import { pressControl, WAIT_OPTIONS } from './app-driver';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

it('renders no other card again after a tick', async () => {
  await createRecord(context, { title: 'Older' });
  await createRecord(context, { type: 'todo', title: 'Pack', checklistItems: createItems('Tent') });
  await createRecord(context, { title: 'Newer' });
  render(<App services={context.services} />);
  await screen.findByText('Older', {}, WAIT_OPTIONS);
  // Every render of a card calls this function once.
  const describeCardIcons = jest.spyOn(cardDescriptions, 'describeCardIcons');

  await pressControl('button', /Pack/);
  await pressControl('checkbox', /Tent/);
  await pressControl('button', 'Back');
  await screen.findByRole('button', { name: /1 of 1 done/ }, WAIT_OPTIONS);

  expect(describeCardIcons.mock.calls.map(([card]) => card.title)).toEqual(['Pack']);
});

it('parses no Markdown for typed text or its draft', async () => {
  await createRecord(context, { title: 'River', body: 'The **river** was quiet.' });
  render(<App services={context.services} />);
  await pressControl('button', /River/);
  await pressControl('button', 'Edit');
  const bodyInput = await screen.findByLabelText('Body', {}, WAIT_OPTIONS);
  const parse = jest.spyOn(markdownParser.core, 'process');

  await act(async () => fireEvent.changeText(bodyInput, 'The **river** was loud. #walks'));
  await act(async () => context.services.lifecycle.setState('background'));

  expect(await context.database.query('SELECT record_id FROM drafts')).toHaveLength(1);
  expect(parse).not.toHaveBeenCalled();
});
