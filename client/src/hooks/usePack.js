import { useEffect } from 'react';
import { loadShelf } from '../services/packs/shelf';
import { listedIn, usePackNotesStore, usePacksStore } from '../stores/packsStore';

/** What is known of a state's pack, as `describePack` takes it. */
export function usePack(state) {
  const held = usePacksStore((packs) => packs[state]);
  const { catalog, wanted } = usePackNotesStore();
  useEffect(() => void loadShelf(), []);
  return {
    ...held,
    listed: listedIn(catalog, state),
    isKnown: Boolean(catalog),
    isWanted: wanted.includes(state),
  };
}
