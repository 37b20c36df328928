import { EMAIL, createFakeServer } from './fakeServer';
import { press, renderApp } from './renderApp';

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
