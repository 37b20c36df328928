import { legalWording } from '@land-locator/plss';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync, picker } from 'expo-document-picker';
import { strToU8, zipSync } from 'fflate';
import { BackHandler } from 'react-native';
import { useFavoritesStore } from '../../src/stores/favoritesStore';
import { EXPORT_FORMATS } from '../../src/utils/export/exportFormats';
import { listFavorites } from '../../src/utils/favoriteList';
import { gridLocator } from '../support/fakeLookups';
import { openFavorites } from '../support/favoriteScreens';
import { phone } from '../support/phone';
import { press, settle } from '../support/renderApp';

const LEASES = 'Lease,Sec,Twp,Rng,St\nA,14,12S,5W,KS\nB,15,12S,5W,KS';
const BATCH = /POST \/lookup\/batch/;

// As on a phone, the decoder must not see Node's Buffer, or it trusts Expo's UTF-8-only TextDecoder.
beforeAll(() => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  require('@land-locator/locator/src/table/decode');
  globalThis.Buffer = Buffer;
});

const saved = () => listFavorites(useFavoritesStore.getState());
const savedAs = (read) => saved().map(read).sort();
const manyRows = (count) =>
  Array.from({ length: count }, (_, at) => `Well ${at},6 12S 5W ${1 + (at % 36)}`);

async function openFile(content, name = 'Leases.csv') {
  const { server } = await openFavorites([]);
  picker.next = { name, bytes: typeof content === 'string' ? strToU8(content) : content };
  await press('Import');
  await press('Choose a file');
  return server;
}

async function choose(field, option) {
  await press(field);
  fireEvent.press(screen.getByRole('radio', { name: option }));
  await settle();
}

/** A workbook with one column of text. */
function workbookOf(texts) {
  const rows = texts.map(
    (text, at) =>
      `<row r="${at + 1}"><c r="A${at + 1}" t="inlineStr"><is><t>${text}</t></is></c></row>`,
  );
  const worksheet = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  return zipSync({
    'xl/workbook.xml': strToU8(
      '<workbook xmlns:r="r"><sheets><sheet name="Wells" r:id="one"/></sheets></workbook>',
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="one" Type="${worksheet}" Target="one.xml"/></Relationships>`,
    ),
    'xl/one.xml': strToU8(`<worksheet><sheetData>${rows.join('')}</sheetData></worksheet>`),
  });
}

test('a file fills a list of its name and leaves no copy, and the import can be undone', async () => {
  await openFile(LEASES);
  expect(phone.files.size).toBe(0);
  await press('Import 2 rows');
  expect(savedAs(({ label, list, result }) => `${label} ${list} ${result.mtrs}`)).toEqual([
    'A Leases 6 12S 5W 14',
    'B Leases 6 12S 5W 15',
  ]);

  await press('Undo import');
  expect(saved()).toEqual([]);
  await press('Import 2 rows');
  expect(saved()).toHaveLength(2);
});

test('a large workbook opens without the Web Worker that phones lack', async () => {
  await openFile(workbookOf(['Legal', ...Array(9000).fill('NE¼ 14-12S-5W, Kansas')]), 'A.xlsx');
  expect(await screen.findByLabelText('Import 9,000 rows')).toBeEnabled();
});

test('pasted cells are read, and a column can be corrected', async () => {
  await openFavorites([]);
  getStringAsync.mockResolvedValueOnce('\tLegal\tCrop\nx\t6 12S 5W 14\tWheat');
  await press('Import');
  await press('Paste cells');
  await press('Change columns');
  await choose(/^Crop \(Wheat\)/, 'Note');
  await press('Import 1 row');
  expect(saved()).toMatchObject([{ label: 'x', note: 'Wheat', list: 'Pasted places' }]);
});

test('what the table leaves open is asked', async () => {
  await openFile('Sec,Twp,Rng,Q1,Q2\n9,16N,7W,NE,SW');
  expect(screen.getByLabelText('Import 1 row')).toBeDisabled();
  await choose(/^Largest quarter/, 'Q1');
  await choose(/^State/, 'Oklahoma');
  await press('Import 1 row');
  expect(saved()).toMatchObject([{ result: { mtrs: '17 16N 7W 9 SWNE', notices: [] } }]);
});

test('a row that fits two places is settled in the report', async () => {
  await openFile('Name,Legal\nA,9-16N-7W');
  await press('Import 1 row');
  await press(/^Kingfisher County, Oklahoma/);
  expect(savedAs(({ label, result }) => `${label} ${result.state}`)).toEqual(['A OK']);
  expect(screen.queryByText('1 row to fix')).toBeNull();
});

test('a lost reply saves nothing, and Retry goes on from there', async () => {
  const server = await openFile(['Name,Legal', ...manyRows(250)].join('\n'));
  server.onNext(BATCH, (answer) => answer());
  server.onNext(BATCH, () => null);
  await press('Import 250 rows');
  expect(await screen.findByText('100 of 250 rows')).toBeOnTheScreen();
  expect(saved()).toEqual([]);
  await press('Retry');
  expect(await screen.findByText('250 places added')).toBeOnTheScreen();
});

test('Cancel saves nothing, even if the reply still comes', async () => {
  const server = await openFile(LEASES);
  let release;
  server.onNext(BATCH, (answer) => new Promise((resolve) => (release = () => resolve(answer()))));
  await press('Import 2 rows');
  await press('Cancel');
  release();
  await settle();
  expect(saved()).toEqual([]);
  expect(screen.getByLabelText('Import 2 rows')).toBeEnabled();
});

test("Android's Back asks before it stops an import", async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const server = await openFile(LEASES);
  server.onNext(BATCH, () => new Promise(() => {}));
  await press('Import 2 rows');
  act(() => void [...listening.mock.calls].reverse().some(([, goBack]) => goBack()));
  await press('Stop');
  expect([saved(), screen.queryByText('Importing')]).toEqual([[], null]);
});

test('a double tap opens one picker, and a file that is too large is refused', async () => {
  await openFavorites([]);
  picker.next = { name: 'Big.csv', bytes: new Uint8Array(21 * 2 ** 20) };
  await press('Import');
  fireEvent.press(screen.getByLabelText('Choose a file'));
  fireEvent.press(screen.getByLabelText('Choose a file'));
  expect(await screen.findByText(/Split this one into smaller files/)).toBeOnTheScreen();
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

describe('our own CSV', () => {
  const kept = ({ label, note, list, createdAt, result: { text: _text, ...result } }) => ({
    label,
    note,
    list: list ?? null,
    createdAt,
    result: { ...result, tract: legalWording({ ...result.tract, point: undefined }) },
  });
  const byLabel = (favorites) => favorites.map(kept).sort((a, b) => (a.label < b.label ? -1 : 1));

  test('comes back with nothing lost', async () => {
    const originals = [
      ['=Home', 'NE 14-12S-5W, Kansas'],
      ["'=quoted", '39.0091, -97.8448'],
      ['Well', '9-16N-7W I.M., 660 FNL 1980 FEL'],
      ['Strip', 'the north 40 acres of the NE/4 of 14-12S-5W, Kansas'],
      ['Some', '5 acres in the SW/4 of 14-12S-5W, Kansas'],
    ].map(([label, text], at) => ({
      label,
      note: ` Two lines,\n"quoted" ${at}`,
      list: at % 2 ? 'Route' : null,
      createdAt: `2020-01-0${at + 1}T00:00:00.000Z`,
      result: gridLocator().locateAll(text).tracts[0],
    }));
    await openFile(EXPORT_FORMATS.csv.render(originals));
    await press('Import 5 rows');
    expect(byLabel(saved())).toEqual(byLabel(originals));
  });

  test('from the first release keeps its point and its notices', async () => {
    await openFile(
      '\ufefflabel,note,description,mtrs,state,county,latitude,longitude,basis,accuracy_m,' +
        'area_acres,point_latitude,point_longitude,notices,created_at,updated_at\r\n' +
        "'-Gate,,Section 14,6 12S 5W 14,KS,Ottawa,39.009,-97.845,estimated,180,640,39.012,-97.85," +
        'Only part is meant.,2025-05-01T00:00:00.000Z,2025-05-02T00:00:00.000Z',
    );
    await press('Import 1 row');
    expect(saved()).toMatchObject([
      {
        label: '-Gate',
        createdAt: '2025-05-01T00:00:00.000Z',
        result: { point: { lat: 39.012, lon: -97.85 }, notices: ['Only part is meant.'] },
      },
    ]);
  });
});
