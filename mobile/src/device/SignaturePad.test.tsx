import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { SignaturePad } from './SignaturePad';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

/** The library's component runs; the test plays its page, which answers only by message. */
function renderPad() {
  const ref = createRef();
  const onSignedChange = jest.fn();
  const injectJavaScript = jest.fn();
  render(
    <SignaturePad ref={ref} accessibilityLabel="Signature" onSignedChange={onSignedChange} />,
    {
      createNodeMock: () => ({ injectJavaScript }),
    },
  );
  return { ref, onSignedChange, injectJavaScript };
}

const getWebViewProps = () => screen.UNSAFE_getByType('WebView').props;
const postMessage = (data) => act(() => getWebViewProps().onMessage({ nativeEvent: { data } }));

afterEach(() => jest.useRealTimers());

test('readPngBase64 returns the PNG without its prefix after a stroke', async () => {
  const { ref, injectJavaScript } = renderPad();
  postMessage('END');
  injectJavaScript.mockImplementation((script) => {
    if (script.startsWith('readSignature')) postMessage('data:image/png;base64,iVBORw0K');
  });

  expect(await ref.current.readPngBase64()).toBe('iVBORw0K');
});

test('readPngBase64 returns null before the page has loaded', async () => {
  const { ref } = renderPad();

  expect(await ref.current.readPngBase64()).toBeNull();
});

test('readPngBase64 returns null when the page answers that it is empty', async () => {
  const { ref } = renderPad();
  postMessage('END');

  const read = ref.current.readPngBase64();
  postMessage('EMPTY');

  expect(await read).toBeNull();
});

test('readPngBase64 rejects when the page does not answer', async () => {
  jest.useFakeTimers();
  const { ref } = renderPad();
  postMessage('END');

  const read = ref.current.readPngBase64();
  jest.advanceTimersByTime(5000);

  await expect(read).rejects.toThrow('timed out');
});

test('clear erases the page and reports the pad as unsigned', () => {
  const { ref, onSignedChange, injectJavaScript } = renderPad();
  postMessage('END');

  ref.current.clear();

  expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining('clearSignature'));
  expect(onSignedChange).toHaveBeenLastCalledWith(false);
});

test('the pad reports itself as unsigned when its page reloads', () => {
  const { onSignedChange } = renderPad();
  postMessage('END');

  act(() => getWebViewProps().onLoadEnd());

  expect(onSignedChange.mock.calls).toEqual([[true], [false]]);
});

test('a re-render does not reload the page, which would erase the drawing', () => {
  renderPad();
  const { source } = getWebViewProps();

  screen.rerender(
    <SignaturePad ref={null} accessibilityLabel="Firma" onSignedChange={jest.fn()} />,
  );

  expect(getWebViewProps().source).toBe(source);
});
