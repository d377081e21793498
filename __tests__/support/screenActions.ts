import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import { SIGN_IN_CODE } from './userData/FakeServer';

/** Presses the last match, which is the one in a dialog or sheet when one is open. */
export async function pressControl(role: Role, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  const control = controls.at(-1);
  if (control) await fireEvent.press(control);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(name));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn(code = SIGN_IN_CODE) {
  await pressButton('Sign in');
  await fillField('Email address', 'ana@example.test');
  await pressButton('Send code');
  await fillField('6-digit code', code);
}
