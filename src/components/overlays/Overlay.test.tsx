import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';

import { advanceTimers, renderComponent } from '@test/renderComponent';

import { ConfirmDialog } from './ConfirmDialog';
import { TRANSITION_MS } from './Overlay';
import { Sheet } from './Sheet';
import { TextField } from '../fields/TextField';

const onClose = jest.fn();
const onConfirm = jest.fn();

function ExampleSheet({ isOpen = true }) {
  return (
    <Sheet title="Example" isOpen={isOpen} onClose={onClose}>
      <TextField label="Name" autoFocus />
    </Sheet>
  );
}

function ExampleDialog({ isOpen = true }) {
  return (
    <ConfirmDialog
      icon={Delete02Icon}
      title="Example"
      message="This cannot be undone."
      confirmLabel="Delete"
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={onConfirm}
    />
  );
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describe.each([
  ['Sheet', ExampleSheet],
  ['ConfirmDialog', ExampleDialog],
])('%s', (_name, Example) => {
  it('moves the screen reader to its title once it has entered', async () => {
    const { screenReader } = renderComponent(<Example />);
    expect(screenReader.moveFocus).toHaveBeenCalledTimes(0);

    await advanceTimers(TRANSITION_MS);

    const [focusedView] = screenReader.moveFocus.mock.lastCall;
    expect(focusedView.props.role).toBe('heading');
  });

  it('takes the focus each time that it opens', async () => {
    const { screenReader } = renderComponent(<Example isOpen={false} />);

    for (const isOpen of [true, false, true]) {
      screen.rerender(<Example isOpen={isOpen} />);
      await advanceTimers(TRANSITION_MS);
    }

    expect(screenReader.moveFocus).toHaveBeenCalledTimes(2);
  });

  it('closes on the escape gesture of VoiceOver', () => {
    renderComponent(<Example />);

    fireEvent(screen.getByText('Example'), 'accessibilityEscape');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes on Android Back', () => {
    renderComponent(<Example />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

it('focuses an autoFocus field once its sheet has entered', async () => {
  renderComponent(<ExampleSheet />);
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);

  await advanceTimers(TRANSITION_MS);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

it.each(['android', 'ios'])('runs onConfirm once, after the dialog has left, on %s', async (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  renderComponent(<ExampleDialog />);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  screen.rerender(<ExampleDialog isOpen={false} />);
  expect(onConfirm).toHaveBeenCalledTimes(0);

  await advanceTimers(TRANSITION_MS);

  expect(onConfirm).toHaveBeenCalledTimes(1);
});
