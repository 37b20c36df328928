import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { useSingleTap } from '../../hooks/useSingleTap';
import { navigateTo, share } from '../../services/handOffs';
import { useSettingsStore } from '../../stores/settingsStore';
import { resultActionsStyles as styles } from '../../styles/result.styles';
import { shownResultType } from '../../utils/propTypes';
import { shareMessage } from '../../utils/shareMessage';
import ActionButton from '../common/ActionButton';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

export default function ResultActions({ shown }) {
  const { result, destination, place, favorite, toggleFavorite } = shown;
  const navigate = useSingleTap(navigateTo);
  const shareOnce = useSingleTap(share);
  const navigation = useNavigation();
  const actions = [
    {
      label: 'Favourite',
      name: favorite && 'Remove favourite',
      icon: favorite ? 'star' : 'star-outline',
      onPress: toggleFavorite,
    },
    {
      label: favorite?.note ? 'Edit note' : 'Add note',
      icon: 'create-outline',
      onPress: () => navigation.navigate('NoteEditor', place),
    },
    {
      label: 'Share',
      icon: 'share-outline',
      onPress: () => shareOnce(shareMessage(result, useSettingsStore.getState())),
    },
  ];
  return (
    <View style={styles.actions}>
      <ActionButton
        label="Navigate"
        icon="navigate"
        onPress={() => navigate(destination)}
        style={styles.navigate}
      />
      <View style={styles.others}>
        {actions.map(({ label, name, icon, onPress }, index) => (
          <Tappable key={index} aria-label={name ?? label} onPress={onPress} style={styles.action}>
            <Icon name={icon} />
            <Text style={styles.label}>{label}</Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

ResultActions.propTypes = { shown: shownResultType.isRequired };
