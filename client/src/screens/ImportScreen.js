import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import ImportSource from '../components/import/ImportSource';
import TableImport from '../components/import/TableImport';
import { importFailure } from '../services/import/importFailure';
import { openSource } from '../services/import/importing';

export default function ImportScreen() {
  const navigation = useNavigation();
  const [{ source, table, isOpening, error }, setOpened] = useState({});
  const isPicking = useRef(false);

  // The system refuses a second picker, which a double tap would ask for.
  async function open(getSource, sheet) {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      const chosen = await getSource();
      if (!chosen) return;
      setOpened({ isOpening: true });
      setOpened({ source: chosen, table: await openSource(chosen, sheet) });
    } catch (failure) {
      setOpened({ error: importFailure(failure) });
    } finally {
      isPicking.current = false;
    }
  }

  if (!table) {
    return (
      <ImportSource
        isOpening={isOpening}
        error={error}
        onOpen={open}
        onBack={() => navigation.goBack()}
      />
    );
  }
  return (
    <TableImport
      key={table.sheet}
      name={source.name}
      table={table}
      onSheet={(sheet) => open(() => source, sheet)}
      onBack={() => setOpened({})}
      onDone={(list) => navigation.popTo('Home', { screen: 'Favorites', params: { list } })}
    />
  );
}
