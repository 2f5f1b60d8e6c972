import {AppState} from 'react-native';
import {appLifecycle} from './appLifecycle';

test('reports the three lifecycle states and no other', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  ['inactive', 'unknown', 'background', 'extension', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );

  expect(listener.mock.calls.flat()).toEqual(['inactive', 'background', 'active']);
});

test('removes its subscription', () => {
  appLifecycle.subscribe(jest.fn())();

  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
