import { act, fireEvent, screen } from '@testing-library/react-native';
import { EMAIL, createFakeServer } from './fakeServer';
import { press, renderApp, settle } from './renderApp';

/** Opens Favourites for an account that already has these on the server, oldest first. */
export async function openFavorites(favorites, { lapsed = false } = {}) {
  const server = createFakeServer();
  server.paymentRequired = lapsed;
  const stored = server.accountOf(EMAIL).favorites;
  favorites.forEach((content, index) => {
    const updatedAt = new Date(Date.UTC(2020, 0, 1 + index)).toISOString();
    stored.save(`place-${index}`, { ...content, updatedAt });
  });
  await renderApp({ server });
  await press('Favourites');
  return { server, saved: stored.live };
}

export async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await settle();
}

/** The rows' titles, from the top. */
export const titles = () =>
  screen.queryAllByLabelText(/^Delete /).map(({ props }) => props.accessibilityLabel.slice(7));

/** Waits until a tap on a bin is a new one. */
export const afterDoubleTap = () => act(() => new Promise((resolve) => setTimeout(resolve, 510)));
