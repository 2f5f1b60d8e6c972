import {AccessibilityInfo} from 'react-native';
import {screenReader} from './screenReader';

test('reports the current state on subscribing', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  expect(await new Promise(resolve => screenReader.subscribe(resolve))).toBe(true);
});

test('reports changes even if the current state cannot be read', () => {
  AccessibilityInfo.isScreenReaderEnabled.mockRejectedValueOnce(new Error('Unavailable'));
  const listener = jest.fn();

  screenReader.subscribe(listener);

  expect(AccessibilityInfo.addEventListener).toHaveBeenLastCalledWith(
    'screenReaderChanged',
    listener,
  );
});

test('queues an announcement behind current speech', () => {
  screenReader.announce('Hello');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Hello', {
    queue: true,
  });
});
