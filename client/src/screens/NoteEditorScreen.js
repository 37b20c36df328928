import { LIMITS, offersOf } from '@land-locator/plss';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { useEffect } from 'react';
import { StyleSheet, Text } from 'react-native';
import ActionButton from '../components/common/ActionButton';
import Banner from '../components/common/Banner';
import Card from '../components/common/Card';
import CountedField from '../components/favorites/CountedField';
import ListField from '../components/favorites/ListField';
import OfferedText from '../components/favorites/OfferedText';
import ChoiceDialog from '../components/shell/ChoiceDialog';
import Page from '../components/shell/Page';
import StorageBanner from '../components/shell/StorageBanner';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useNoteForm } from '../hooks/useNoteForm';
import { useFavoritesStore } from '../stores/favoritesStore';
import { colors, typography } from '../theme';

export default function NoteEditorScreen() {
  const navigation = useNavigation();
  const { result, favoriteId } = useRoute().params;
  const editor = useNoteForm(result, favoriteId);
  const { id, seen, form, offers, edited, finished } = editor;
  const { canSubmit, isSubmitting } = useStore(form.store, (state) => state);
  const stored = useFavoritesStore((favorites) => favorites[id]);
  const isOfferedBack = stored?.deleted && offersOf(stored).length > 0;
  const guard = useLeaveGuard(edited && !finished);

  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function discard() {
    editor.dropDraft();
    guard.leave();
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
      {isOfferedBack && <Banner>This place was deleted. Save to keep it, with this text.</Banner>}
      {offers.open.map((offer) => (
        <OfferedText
          key={`${offer.field} ${offer.text}`}
          offer={offer}
          onKeep={() => offers.keep(offer)}
          onDiscard={() => offers.drop(offer)}
        />
      ))}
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
        <ListField form={form} />
      </Card>
      {isOfferedBack && (
        <ActionButton
          kind="text"
          label="Delete for good"
          icon="trash-outline"
          onPress={editor.deleteForGood}
        />
      )}
      {Boolean(seen?.note && stored?.note) && (
        <ActionButton
          kind="text"
          label="Delete note"
          icon="trash-outline"
          onPress={editor.deleteNote}
        />
      )}
      {guard.asking && (
        <ChoiceDialog
          title="Discard your changes?"
          message="What you typed has not been saved."
          cancelLabel="Keep editing"
          onCancel={guard.stay}
        >
          <ActionButton kind="outlined" label="Discard" icon="trash-outline" onPress={discard} />
        </ChoiceDialog>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  description: { ...typography.body, color: colors.detail, lineHeight: 22 },
  note: { minHeight: 140, maxHeight: 240 },
});
