import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { Provider as StoreProvider } from 'react-redux';

import { markdownArbitrary } from '@/lib/markdown/__tests__/markdown-arbitrary';
import { buildMarkdownBlocks } from '@/lib/markdown/blocks/build-blocks';
import { findCheckboxes } from '@/lib/markdown/checkbox';
import { AppContextProvider } from '@/store/app-context-provider';
import { createAppStore } from '@/store/store';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { MarkdownBlockView } from '../markdown/markdown-block-view';
import type { Ticks } from '../use-ticks';

const ticks: Ticks = {
  isItemDone: (item) => item.done,
  isCheckboxChecked: (checkbox) => checkbox.isChecked,
  toggleItem: jest.fn(),
  toggleCheckbox: jest.fn(),
};

async function renderBody(context: TestContext, body: string): Promise<void> {
  const store = createAppStore(context, { theme: 'light', fontStep: 2, lastTab: 'Timeline' });
  render(
    <AppContextProvider value={context}>
      <StoreProvider store={store}>
        <NavigationContainer>
          {buildMarkdownBlocks(body).map((block, index) => (
            <MarkdownBlockView key={index} block={block} ticks={ticks} />
          ))}
        </NavigationContainer>
      </StoreProvider>
    </AppContextProvider>,
  );
  // Images and icons update once the connectivity check and the icon font have resolved.
  await act(() => context.services.network.isOnline());
}

it('renders any body with all of its checkboxes and without a warning', async () => {
  const context = await createTestContext();
  const warn = jest.spyOn(console, 'warn');
  const error = jest.spyOn(console, 'error');
  const property = fc.asyncProperty(markdownArbitrary, async (body) => {
    await renderBody(context, body);
    expect(screen.queryAllByRole('checkbox')).toHaveLength(findCheckboxes(body).length);
    expect([...warn.mock.calls, ...error.mock.calls]).toEqual([]);
    screen.unmount();
  });
  await fc.assert(property, { seed: 2027, numRuns: 150 });
});
