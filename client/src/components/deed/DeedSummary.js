import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';
import { useSettingsStore } from '../../stores/settingsStore';
import { typography } from '../../theme';
import { cautionsOf } from '../../utils/cautions';
import { countTracts, locatedTracts, totalOf } from '../../utils/deed';
import { deedType } from '../../utils/propTypes';
import FactChip from '../common/FactChip';
import NoticeList from '../land/NoticeList';
import AreaChips from '../result/AreaChips';
import StorageBanner from '../shell/StorageBanner';

export default function DeedSummary({ deed, children }) {
  const units = useSettingsStore((settings) => settings.units);
  const total = totalOf(deed);
  const failed = deed.tracts.length - locatedTracts(deed).length;
  return (
    <>
      <Text role="heading" style={styles.title}>
        {countTracts(deed.tracts.length)}
      </Text>
      <AreaChips land={total}>
        {failed > 0 && <FactChip kind="error" label={`${failed} not found`} />}
      </AreaChips>
      <NoticeList notices={cautionsOf(total, units)} />
      <StorageBanner />
      {children}
    </>
  );
}

DeedSummary.propTypes = { deed: deedType.isRequired, children: PropTypes.node };

const styles = StyleSheet.create({
  title: typography.title,
});
