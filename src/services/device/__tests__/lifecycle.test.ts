import { createLifecycleService } from '../lifecycle';
import { setAppState } from './mocks/react-native';

jest.mock('react-native', () => jest.requireActual('./mocks/react-native'));

describe('lifecycle service', () => {
  it.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['background', 'background'],
    ['unknown', 'active'],
  ])('maps the app state %s to %s', (appState, expectedState) => {
    setAppState(appState);
    expect(createLifecycleService().getState()).toBe(expectedState);
  });

  it('reports changes until the listener is removed', () => {
    const listener = jest.fn();
    const removeListener = createLifecycleService().addListener(listener);
    setAppState('background');
    removeListener();
    setAppState('active');
    expect(listener.mock.calls).toEqual([['background']]);
  });
});
