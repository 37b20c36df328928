import { LIMITS } from '@land-locator/plss';
import { useState } from 'react';
import { useSingleTap } from '../../hooks/useSingleTap';
import { saveMany } from '../../services/favorites/edits';
import { showToast } from '../../stores/toastStore';
import { countTracts, locatedTracts, nameOfDeed } from '../../utils/deed';
import { deedType } from '../../utils/propTypes';
import ActionButton from '../common/ActionButton';
import PickerPanel from '../common/PickerPanel';
import TextField from '../common/TextField';

const NAME_LENGTH = LIMITS.labelLength - ' (500)'.length;

async function saveDeed(deed, name) {
  const rows = deed.tracts
    .map((result, index) => ({ result, label: `${name} (${index + 1})` }))
    .filter(({ result }) => !result.error);
  const { added, skipped, stored, undo } = await saveMany(rows, { list: name });
  // The summary's storage banner says what went wrong.
  if (!stored) return;
  if (added === 0) {
    showToast('These tracts are already in Favourites');
    return;
  }
  const others = skipped > 0 ? `; ${skipped} already saved` : '';
  showToast(`${countTracts(added)} saved as “${name}”${others}`, {
    actionLabel: 'Undo',
    onAction: undo,
  });
}

/** Keeps every tract as a favorite, under one name and with its number. */
export default function SaveAll({ deed }) {
  const suggestion = nameOfDeed(deed).slice(0, NAME_LENGTH);
  const [naming, setNaming] = useState(false);
  const [name, setName] = useState('');
  const saveOnce = useSingleTap((chosen) => saveDeed(deed, chosen));

  function save() {
    setNaming(false);
    saveOnce(name.trim() || suggestion);
  }

  return (
    <>
      <ActionButton label="Save all" icon="star" onPress={() => setNaming(true)} />
      {naming && (
        <PickerPanel
          forTyping
          title={`Save ${countTracts(locatedTracts(deed).length)}`}
          onClose={() => setNaming(false)}
        >
          <TextField
            autoFocus
            label="Name"
            placeholder={suggestion}
            value={name}
            onChangeText={setName}
            maxLength={NAME_LENGTH}
            returnKeyType="done"
            onSubmitEditing={save}
          />
          <ActionButton label="Save" icon="checkmark" onPress={save} />
        </PickerPanel>
      )}
    </>
  );
}

SaveAll.propTypes = { deed: deedType.isRequired };
