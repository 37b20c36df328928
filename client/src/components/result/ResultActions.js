import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { navigateTo, shareResult } from '../../services/handOffs';
import { useSettingsStore } from '../../stores/settingsStore';
import { resultActionsStyles as styles } from '../../styles/result.styles';
import { destinationOf } from '../../utils/destination';
import { landResultType } from '../../utils/propTypes';
import ActionButton from '../common/ActionButton';
import Icon from '../common/Icon';
import Tappable from '../common/Tappable';

export default function ResultActions({ result, favorite, onToggleFavorite }) {
  const navigation = useNavigation();
  const actions = [
    {
      label: 'Favourite',
      name: favorite && 'Remove favourite',
      icon: favorite ? 'star' : 'star-outline',
      onPress: onToggleFavorite,
    },
    {
      label: favorite?.note ? 'Edit note' : 'Add note',
      icon: 'create-outline',
      onPress: () => navigation.navigate('NoteEditor', { result, favoriteId: favorite?.id }),
    },
    {
      label: 'Share',
      icon: 'share-outline',
      onPress: () => shareResult(result, useSettingsStore.getState()),
    },
  ];
  return (
    <View style={styles.actions}>
      <ActionButton
        label="Navigate"
        icon="navigate"
        onPress={() => navigateTo(destinationOf(result))}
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

ResultActions.propTypes = {
  result: landResultType.isRequired,
  favorite: PropTypes.shape({ id: PropTypes.string, note: PropTypes.string }),
  onToggleFavorite: PropTypes.func.isRequired,
};
