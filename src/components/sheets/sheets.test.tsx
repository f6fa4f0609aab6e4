import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  pressButton,
  renderComponent,
} from '../../../tests/support/renderComponent';
import { ConfirmSheet } from './ConfirmSheet';
import { FormSheet } from './FormSheet';
import { Sheet } from './Sheet';

describe('Sheet', () => {
  function SiblingSheets({ isFirstVisible }) {
    return (
      <>
        <Sheet isVisible={isFirstVisible} title="First" />
        <Sheet isVisible title="Second" />
      </>
    );
  }

  function NestedSheets({ isOuterVisible, onHidden = () => {} }) {
    return (
      <Sheet
        isVisible={isOuterVisible}
        title="Outer"
        onHidden={() => onHidden('Outer')}
      >
        <Sheet isVisible title="Inner" onHidden={() => onHidden('Inner')} />
      </Sheet>
    );
  }

  test('asks to close on Android back', () => {
    const onClose = jest.fn();
    renderComponent(<Sheet isVisible onClose={onClose} />);
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('opens only after a sibling sheet has closed', () => {
    renderComponent(<SiblingSheets isFirstVisible />);
    expect(screen.getByRole('heading')).toHaveTextContent('First');
    screen.rerender(<SiblingSheets isFirstVisible={false} />);
    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  test('opens over the sheet that contains it', () => {
    renderComponent(<NestedSheets isOuterVisible />);
    expect(screen.getByText('Inner')).toBeOnTheScreen();
  });

  test('dismisses an inner sheet before itself', () => {
    const onHidden = jest.fn();
    renderComponent(<NestedSheets isOuterVisible onHidden={onHidden} />);
    screen.rerender(
      <NestedSheets isOuterVisible={false} onHidden={onHidden} />,
    );
    expect(onHidden.mock.calls).toEqual([['Inner'], ['Outer']]);
  });
});

describe('FormSheet with unsaved input', () => {
  async function dismissFormSheet() {
    const onClose = jest.fn();
    renderComponent(<FormSheet isVisible isDirty onClose={onClose} />);
    await pressButton('Dismiss');
    return onClose;
  }

  test('stays open when dismissed', async () => {
    expect(await dismissFormSheet()).not.toHaveBeenCalled();
  });

  test('closes after Discard', async () => {
    const onClose = await dismissFormSheet();
    await pressButton('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('ConfirmSheet', () => {
  function renderConfirmSheet(onConfirm) {
    renderComponent(
      <ConfirmSheet
        isVisible
        title="Delete this bill?"
        message="Its expense is deleted too."
        confirmLabel="Delete"
        onConfirm={onConfirm}
      />,
    );
  }

  test('confirms once when pressed twice in one tick', async () => {
    const onConfirm = jest.fn().mockResolvedValue();
    renderConfirmSheet(onConfirm);
    const button = screen.getByRole('button', { name: 'Delete' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  test('displays a failure', async () => {
    renderConfirmSheet(() => Promise.reject(new Error('Storage is full')));
    await pressButton('Delete');
    expect(screen.getByText('That didn’t work. Try again.')).toBeOnTheScreen();
  });
});
