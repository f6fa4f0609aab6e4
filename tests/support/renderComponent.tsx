import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { OverlayProvider } from '../../src/components/layout/OverlayProvider';
import { createI18n } from '../../src/i18n/createI18n';

const i18n = createI18n('en');

export function ComponentProviders({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <OverlayProvider>{children}</OverlayProvider>
    </I18nextProvider>
  );
}

/** Renders a shared component in English, without the store or the services. */
export function renderComponent(element: ReactElement): void {
  render(element, { wrapper: ComponentProviders });
}

/** Unlike `press`, this does not wait, so it suits fake timers. */
export function pressButton(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
