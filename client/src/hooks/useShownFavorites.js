import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { filterFavorites } from '../utils/favoriteFilter';
import { nearestFirst } from '../utils/favoriteList';
import { useDevicePosition } from './useDevicePosition';
import { useFavoriteList, useListNames } from './useFavoriteList';

// Rows must not change places under a thumb at every step.
const FIX_STEP_M = 100;

/** The favorites that the chosen list, the filter and the order leave showing, and those choices. */
export function useShownFavorites() {
  const navigation = useNavigation();
  const all = useFavoriteList();
  const listNames = useListNames();
  // A parameter, so that an import can open its list.
  const askedList = useRoute().params?.list;
  const list = listNames.includes(askedList) ? askedList : null;
  const [filter, setFilter] = useState('');
  const [order, setOrder] = useState('newest');
  const { fix } = useDevicePosition({ ask: 'never', stepM: FIX_STEP_M });

  const query = useDeferredValue(filter);
  const matching = useMemo(
    () => filterFavorites(list ? all.filter((each) => each.list === list) : all, query),
    [all, list, query],
  );
  // The fix is let go while another screen covers this one, and the rows must stay as they were.
  const [lastFix, setLastFix] = useState(fix);
  if (fix && fix !== lastFix) setLastFix(fix);
  const origin = order === 'nearest' ? lastFix : undefined;
  const shown = useMemo(
    () => (origin ? nearestFirst(matching, origin) : matching),
    [matching, origin],
  );

  const setList = (name) => navigation.setParams({ list: name });
  return {
    shown,
    total: all.length,
    fix: lastFix,
    choices: { filter, setFilter, list, listNames, setList, order, setOrder },
  };
}
