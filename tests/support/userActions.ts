import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';

const CONTROL_ROLE = /^(button|tab|radio|checkbox|link|menuitem)$/;

/** Waits for an enabled control named `name`. Of several, it takes the last, which is topmost. */
async function findControl(name: string | RegExp) {
  const controls = await screen.findAllByRole(CONTROL_ROLE, {
    name,
    disabled: false,
  });
  return controls[controls.length - 1];
}

export async function press(name: string | RegExp): Promise<void> {
  await userEvent.press(await findControl(name));
}

/** Presses a control twice in one tick, with no render in between. */
export async function pressTwice(name: string | RegExp): Promise<void> {
  const control = await findControl(name);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

/** Waits for the text field labelled `label` and replaces its text. */
export async function fill(
  label: string | RegExp,
  text: string,
): Promise<void> {
  const fields = await screen.findAllByLabelText(label);
  await userEvent.paste(fields[fields.length - 1], text);
}

/** Confirms `date`, as `YYYY-MM-DD`, in the open date picker. */
export async function pickDate(date: string): Promise<void> {
  await fireEventAsync(
    await screen.findByTestId('date-picker'),
    'confirm',
    date,
  );
}
