import { render, screen, waitFor } from '@testing-library/react-native';
import { createApp } from '@/app/createApp';
import { createTestEnvironment } from './testEnvironment';

/** Renders the whole app, and waits for its first screen. */
export async function renderApp(options?) {
  const environment = createTestEnvironment(options);
  const App = createApp(environment.services);
  render(<App />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return environment;
}
