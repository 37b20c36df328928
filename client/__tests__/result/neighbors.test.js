import { screen } from '@testing-library/react-native';
import { press, renderApp, setOnline } from '../support/renderApp';
import { pullSheetUp, searchText, summary } from '../support/searching';

async function openDetails(text) {
  const server = await renderApp();
  await searchText(text);
  await pullSheetUp();
  return server;
}

test('a quarter opens from the diagram, and Back returns to the section', async () => {
  await openDetails('6 12S 5W 14');
  await press('Open the NE quarter');
  expect(summary().getByText('6 12S 5W 14 NE')).toBeOnTheScreen();
  await press('Back');
  expect(summary().getByText('6 12S 5W 14')).toBeOnTheScreen();
});

test('the ring leads into the next township', async () => {
  await openDetails('6 12S 5W 13');
  await press('Open section 18 beyond the township, 6 12S 4W 18');
  expect(summary().getByText('6 12S 4W 18')).toBeOnTheScreen();
});

test('at a state line, no cell opens land that is miles away', async () => {
  await openDetails('Sec 20 T30S R43W, Stanton County, Kansas');
  expect(screen.queryByLabelText('Open section 19')).toBeNull();
  await press('Open section 16 beyond the township, 6 30S 41W 16');
  expect(summary().getByText('6 30S 41W 16')).toBeOnTheScreen();
});

test('a neighbour that fails leaves the result', async () => {
  const server = await openDetails('6 12S 5W 14');
  await setOnline(server, false);
  await press('Open section 23');
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(summary().getByText('6 12S 5W 14')).toBeOnTheScreen();
});

test('a 402 on a diagram tap goes to Subscription Required', async () => {
  const server = await openDetails('6 12S 5W 14');
  server.paymentRequired = true;
  await press('Open section 23');
  expect(screen.getByLabelText('Subscribe on website')).toBeOnTheScreen();
  expect(screen.queryByTestId('summary')).toBeNull();
});
