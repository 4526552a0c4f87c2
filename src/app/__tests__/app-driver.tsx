import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createTestContext, type TestContext } from '../../../dev/node/create-test-context';
import { seedPartialRecords, type SeedRecord } from '../../../dev/sample-data/seed-records';
import { App } from '../app';

export const WAIT_OPTIONS = { timeout: 20_000 };

export async function createSeededContext(records: Partial<SeedRecord>[]): Promise<TestContext> {
  const context = await createTestContext();
  await seedPartialRecords(context, records);
  return context;
}

type RenderedNode = ReturnType<typeof screen.toJSON> | string;

function listBareStrings(node: RenderedNode): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listBareStrings);
  return node === null || node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(listBareStrings);
}

/** A browser shows text outside `Text`. A phone does not, and Jest's renderer does not check. */
function expectNoBareStrings(): void {
  expect(listBareStrings(screen.toJSON())).toEqual([]);
}

/** Renders the app as iOS, on the Timeline. */
export async function launchApp({ services }: TestContext): Promise<void> {
  render(<App services={services} />);
  await pressControl('tab', 'Timeline');
}

export async function findText(text: string | RegExp) {
  const element = await screen.findByText(text, {}, WAIT_OPTIONS);
  expectNoBareStrings();
  return element;
}

export async function findField(label: string) {
  const element = await screen.findByLabelText(label, {}, WAIT_OPTIONS);
  expectNoBareStrings();
  return element;
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name }, WAIT_OPTIONS);
  expectNoBareStrings();
  await act(async () => fireEvent.press(control));
}

export async function openRecord({ services }: TestContext, recordId: string): Promise<void> {
  await act(async () => services.notifier.tap(recordId));
}

/** Jest's `Modal` has no native side to report that it has left the screen. */
export async function reportSheetDismissal(title: string): Promise<void> {
  const modal = screen
    .UNSAFE_getAllByType(Modal)
    .find(({ props }) => props['aria-label'] === title);
  await act(async () => fireEvent(modal!, 'dismiss'));
}
