import { act, fireEvent, screen } from '@testing-library/react-native';

import { showToast, showUndoToast } from '@/stores/toasts';
import { advanceTimers, renderComponent } from '@test/renderComponent';

import { ToastHost } from './ToastHost';
import { FOCUS_DELAY_MS, LONG_TIMEOUT_MS } from './useToastTimeout';

jest.useFakeTimers();

async function renderUndoToast({ isScreenReaderEnabled }: { isScreenReaderEnabled: boolean }) {
  const { screenReader } = renderComponent(<ToastHost />);
  screenReader.isEnabled.mockResolvedValue(isScreenReaderEnabled);
  act(() => showUndoToast('Note deleted', jest.fn()));
  await advanceTimers(FOCUS_DELAY_MS);
  return screenReader;
}

it('hides an Undo toast after LONG_TIMEOUT_MS', async () => {
  await renderUndoToast({ isScreenReaderEnabled: false });
  expect(screen.getByText('Note deleted')).toBeOnTheScreen();

  await advanceTimers(LONG_TIMEOUT_MS);

  expect(screen.queryByText('Note deleted')).toBeNull();
});

it('restarts the timeout when one toast replaces another', async () => {
  await renderUndoToast({ isScreenReaderEnabled: false });

  act(() => showUndoToast('Quote deleted', jest.fn()));
  await advanceTimers(LONG_TIMEOUT_MS - 1);

  expect(screen.getByText('Quote deleted')).toBeOnTheScreen();
});

describe('with a screen reader', () => {
  it('moves the focus to an Undo toast', async () => {
    const screenReader = await renderUndoToast({ isScreenReaderEnabled: true });

    expect(screenReader.moveFocus).toHaveBeenCalledTimes(1);
  });

  it('keeps Undo past LONG_TIMEOUT_MS', async () => {
    await renderUndoToast({ isScreenReaderEnabled: true });

    await advanceTimers(LONG_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('hides an Undo toast through its dismiss button', async () => {
    await renderUndoToast({ isScreenReaderEnabled: true });

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss message' }));

    expect(screen.queryByText('Note deleted')).toBeNull();
  });

  it('still hides a toast that has no action', async () => {
    await renderUndoToast({ isScreenReaderEnabled: true });

    act(() => showToast({ message: 'Copied' }));
    await advanceTimers(LONG_TIMEOUT_MS);

    expect(screen.queryByText('Copied')).toBeNull();
  });
});
