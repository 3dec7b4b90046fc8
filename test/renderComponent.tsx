import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { ServicesContext } from '@/services/useServices';
import { ThemeProvider } from '@/themes/ThemeProvider';

import { createTestServices } from './createTestServices';

/** Renders a shared component with the theme and services, and without the rest of the app. */
export function renderComponent(element: ReactElement) {
  const services = createTestServices();

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <ThemeProvider>{children}</ThemeProvider>
      </ServicesContext>
    );
  }

  render(element, { wrapper: Providers });
  return services;
}

/** Requires jest.useFakeTimers. */
export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
