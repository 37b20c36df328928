import { LIMITS } from '@land-locator/plss';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useForm, useStore } from '@tanstack/react-form';
import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import ActionButton from '../components/common/ActionButton';
import Card from '../components/common/Card';
import CountedField from '../components/favorites/CountedField';
import ChoiceDialog from '../components/shell/ChoiceDialog';
import Page from '../components/shell/Page';
import StorageBanner from '../components/shell/StorageBanner';
import { useFavorite } from '../hooks/useFavorite';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { deleteNoteWithUndo, saveFavorite } from '../services/favorites/edits';
import { colors, typography } from '../theme';

export default function NoteEditorScreen() {
  const navigation = useNavigation();
  const { result, favoriteId } = useRoute().params;
  const { favorite } = useFavorite(result, favoriteId);
  const [finished, setFinished] = useState(false);
  const [opened] = useState({ label: favorite?.label ?? '', note: favorite?.note ?? '' });

  const form = useForm({
    defaultValues: opened,
    async onSubmit({ value }) {
      // Only what was typed is saved, so an untouched field keeps another device's change.
      const label = value.label === opened.label && favorite ? favorite.label : value.label.trim();
      const note = value.note === opened.note && favorite ? favorite.note : value.note;
      setFinished(await saveFavorite({ id: favoriteId, result, ...favorite, label, note }));
    },
  });
  const { values, canSubmit, isSubmitting } = useStore(form.store, (state) => state);
  const edited = values.label !== opened.label || values.note !== opened.note;
  const guard = useLeaveGuard(edited && !finished);

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function deleteNote() {
    deleteNoteWithUndo({ ...favorite, note: values.note || favorite.note });
    setFinished(true);
  }

  const saveButton = (
    <ActionButton
      label="Save"
      icon="checkmark"
      disabled={!canSubmit && !isSubmitting}
      loading={isSubmitting}
      onPress={() => form.handleSubmit()}
    />
  );

  return (
    <Page title="Note" onBack={() => navigation.goBack()} footer={saveButton}>
      <StorageBanner />
      <Text style={styles.description}>{result.description}</Text>
      <Card>
        <CountedField
          form={form}
          name="label"
          label="Label"
          limit={LIMITS.labelLength}
          placeholder="North pasture"
        />
        <CountedField
          multiline
          form={form}
          name="note"
          label="Note"
          limit={LIMITS.noteLength}
          placeholder="Gate code, who to call, the way in"
          inputStyle={styles.note}
        />
      </Card>
      {Boolean(favorite?.note) && (
        <ActionButton kind="text" label="Delete note" icon="trash-outline" onPress={deleteNote} />
      )}
      {guard.asking && (
        <ChoiceDialog
          title="Discard your changes?"
          message="What you typed has not been saved."
          cancelLabel="Keep editing"
          onCancel={guard.stay}
        >
          <ActionButton
            kind="outlined"
            label="Discard"
            icon="trash-outline"
            onPress={guard.leave}
          />
        </ChoiceDialog>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  description: { ...typography.body, color: colors.detail, lineHeight: 22 },
  note: { minHeight: 180, maxHeight: 240 },
});
