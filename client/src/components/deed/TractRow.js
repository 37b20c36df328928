import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { tractRowStyles as styles } from '../../styles/result.styles';
import { choiceItemStyles } from '../../styles/search.styles';
import { formatArea, formatStatedArea, titleLines } from '../../utils/format';
import { describeFailure } from '../../utils/lookupFailure';
import ChoiceItem from '../search/ChoiceItem';

/** One tract of a deed, under its number on the map: a result to open, or why there is none. */
export default function TractRow({ number, tract, onPress }) {
  const units = useSettingsStore((settings) => settings.units);
  const badge = (
    <View style={[styles.number, tract.error && styles.failedNumber]}>
      <Text style={styles.digits}>{number}</Text>
    </View>
  );

  if (tract.error) {
    return (
      <View accessible style={choiceItemStyles.item}>
        {badge}
        <View style={choiceItemStyles.words}>
          <Text numberOfLines={3} style={styles.land}>
            {tract.text}
          </Text>
          <Text style={styles.reason}>{describeFailure(tract.error).message}</Text>
        </View>
      </View>
    );
  }

  const { township, townshipDir, range, rangeDir } = tract.tract;
  const area = formatArea(tract, units);
  const facts = [`T${township}${townshipDir} R${range}${rangeDir}`, area, formatStatedArea(tract)];
  return (
    <ChoiceItem
      label={[`Tract ${number}: ${tract.description}`, area, ...tract.notices].join('. ')}
      leading={badge}
      onPress={onPress}
    >
      <Text style={styles.land}>{titleLines(tract)[0]}</Text>
      <Text style={styles.detail}>{facts.filter(Boolean).join(' · ')}</Text>
      {tract.notices.map((notice) => (
        <Text key={notice} style={styles.caution}>
          {notice}
        </Text>
      ))}
    </ChoiceItem>
  );
}

TractRow.propTypes = {
  number: PropTypes.number.isRequired,
  tract: PropTypes.object.isRequired,
  onPress: PropTypes.func.isRequired,
};
