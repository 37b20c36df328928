import { offersOf } from '@land-locator/plss';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useSavedPlace } from '../../hooks/useFavorite';
import { acknowledgeMove } from '../../services/favorites/edits';
import { useDraftStore } from '../../stores/draftStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { colors, TOUCH_TARGET, typography } from '../../theme';
import { explainMove } from '../../utils/favoriteWording';
import { landResultType } from '../../utils/propTypes';
import Banner from '../common/Banner';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

// Two lines hold this much on any phone, even in large text.
const SHORT_NOTE = /^.{0,60}$/;

/** A long note starts at two lines, and a tap shows all of it. */
function Note({ text }) {
  const [whole, setWhole] = useState(false);
  if (SHORT_NOTE.test(text)) return <Text style={styles.note}>{text}</Text>;
  return (
    <Tappable aria-expanded={whole} onPress={() => setWhole(!whole)} style={styles.longNote}>
      <Text numberOfLines={whole ? undefined : 2} style={[styles.note, styles.fill]}>
        {text}
      </Text>
      <Icon name={whole ? 'chevron-up' : 'chevron-down'} size={18} />
    </Tappable>
  );
}

Note.propTypes = { text: PropTypes.string.isRequired };

/** What Result says of a saved place: its note, a move, and text that waits in the editor. */
export default function SavedText({ result, favoriteId }) {
  const navigation = useNavigation();
  const units = useSettingsStore((settings) => settings.units);
  const { id, favorite } = useSavedPlace(result, favoriteId);
  const hasDraft = useDraftStore((drafts) => Boolean(drafts[id]));
  const moved = favorite?.history?.moved;
  const onPress = () => navigation.navigate('NoteEditor', { result, favoriteId: id });
  const hasOffer = Boolean(favorite) && offersOf(favorite).length > 0;
  return (
    <>
      {Boolean(favorite?.note) && <Note text={favorite.note} />}
      {hasDraft && (
        <Banner action={{ label: 'Continue', onPress }}>Your note is not saved yet.</Banner>
      )}
      {hasOffer && !hasDraft && (
        <Banner action={{ label: 'Review', onPress }}>Other text was kept for this place.</Banner>
      )}
      {moved && (
        <Banner action={{ label: 'OK', onPress: () => acknowledgeMove(id) }}>
          {explainMove(moved, units)}
        </Banner>
      )}
    </>
  );
}

SavedText.propTypes = { result: landResultType.isRequired, favoriteId: PropTypes.string };

const styles = StyleSheet.create({
  note: { ...typography.detail, color: colors.text, fontStyle: 'italic' },
  longNote: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  fill: { flex: 1 },
});
