import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { styles } from '../../styles/shell/Page.styles';
import RoundButton from '../common/RoundButton';
import Screen from '../common/Screen';

const EVERY_EDGE = ['top', 'left', 'right', 'bottom'];

/** A Screen that may stand outside the tabs, where it clears the home bar and can lead back. */
export default function Page({ title, accessory, onBack, inTabs = false, children, ...rest }) {
  if (inTabs) {
    return (
      <Screen title={title} accessory={accessory} {...rest}>
        {children}
      </Screen>
    );
  }
  return (
    <Screen edges={EVERY_EDGE} {...rest}>
      {onBack && (
        <View style={styles.header}>
          <RoundButton plain label="Back" icon="arrow-back" onPress={onBack} style={styles.back} />
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </Screen>
  );
}

Page.propTypes = {
  title: PropTypes.string,
  accessory: PropTypes.node,
  onBack: PropTypes.func,
  inTabs: PropTypes.bool,
  children: PropTypes.node,
};
