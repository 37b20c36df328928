import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeight } from '../../hooks/useHeight';
import { CONTROLS_HEIGHT } from '../../styles/map.styles';
import { colors, TOUCH_TARGET } from '../../theme';
import { framePoints } from '../../utils/mapBounds';
import { fixType, pointType } from '../../utils/propTypes';
import RoundButton from '../common/RoundButton';
import LandMap from '../map/LandMap';
import MapControls from '../map/MapControls';
import PositionLayer from '../map/PositionLayer';
import ResultSheet from './ResultSheet';

/** Whether this screen is more than one Back away. A walk over neighbours would pile up maps. */
function useIsBuried() {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => routes.slice(0, -2).some((route) => route.key === key));
}

/**
 * A map of land under a sheet, which leaves it at least `mapShare` of the screen. `land` is the
 * map's layer, `frame` holds it, and `target` is a point on it. Land that `fillsMap` to its
 * corners is kept below the buttons.
 */
export default function SheetOverMap({
  frame,
  target,
  fix,
  mapShare,
  fillsMap = false,
  land,
  mapProps,
  sheetProps,
  children,
}) {
  const navigation = useNavigation();
  const buried = useIsBuried();
  const { top } = useSafeAreaInsets();
  const [height, measure] = useHeight(useWindowDimensions().height);
  const [sheetHeight, setSheetHeight] = useState(height / 2);
  const [satellite, setSatellite] = useState(false);
  // A frame chosen by a button holds until the land changes.
  const [chosen, setChosen] = useState(null);
  const show = (bounds) => setChosen({ bounds, over: frame });

  return (
    <View style={styles.screen} onLayout={measure}>
      {!buried && (
        <LandMap
          frame={chosen?.over === frame ? chosen.bounds : frame}
          insets={{ top: fillsMap ? top + TOUCH_TARGET : top, bottom: sheetHeight }}
          satellite={satellite}
          {...mapProps}
        >
          {land}
          {fix && <PositionLayer fix={fix} />}
        </LandMap>
      )}
      <MapControls
        onBack={navigation.goBack}
        satellite={satellite}
        onSatelliteChange={setSatellite}
      >
        <RoundButton label="Show the land" icon="scan-outline" onPress={() => show([...frame])} />
        {fix && (
          <RoundButton
            label="Show me and the land"
            icon="locate-outline"
            onPress={() => show(framePoints([fix, target]))}
          />
        )}
      </MapControls>
      <ResultSheet
        fullHeight={height - top - CONTROLS_HEIGHT}
        restingLimit={Math.round((height - top) * (1 - mapShare))}
        onRestingHeight={setSheetHeight}
        {...sheetProps}
      />
      {children}
    </View>
  );
}

SheetOverMap.propTypes = {
  frame: PropTypes.arrayOf(PropTypes.number).isRequired,
  target: pointType.isRequired,
  fix: fixType,
  mapShare: PropTypes.number.isRequired,
  fillsMap: PropTypes.bool,
  land: PropTypes.node.isRequired,
  mapProps: PropTypes.object,
  sheetProps: PropTypes.object.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapGround },
});
