import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeight } from '../../hooks/useHeight';
import { styles } from '../../styles/result/ResultSheet.styles';
import SheetHandle from './SheetHandle';

const ANIMATION = { duration: 220 };

// The sheet takes its handle as a component. A new one at each change would drop the focus.
const HandleProps = createContext(null);

function Handle() {
  return <SheetHandle {...useContext(HandleProps)} />;
}

// The library's own background is announced as a slider.
function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

SheetBackground.propTypes = { style: PropTypes.any };

/**
 * A sheet whose first stop is exactly as tall as `summary`, so that no notice is ever under the
 * fold. `children` are mounted when it is first pulled up.
 */
export default function ResultSheet({ place, fullHeight, summary, onRestingHeight, children }) {
  const sheet = useRef(null);
  const scroller = useRef(null);
  const { bottom } = useSafeAreaInsets();
  const [handleHeight, measureHandle] = useHeight();
  const [summaryHeight, measureSummary] = useHeight();
  const [expanded, setExpanded] = useState(false);
  const [pulled, setPulled] = useState(false);

  const measured = handleHeight > 0 && summaryHeight > 0;
  const wanted = measured ? handleHeight + summaryHeight + bottom : fullHeight / 2;
  const restingHeight = Math.min(wanted, fullHeight - 1);
  const snapPoints = useMemo(() => [restingHeight, fullHeight], [restingHeight, fullHeight]);

  useEffect(() => {
    if (measured) onRestingHeight(restingHeight);
  }, [measured, restingHeight, onRestingHeight]);

  const moveTo = useCallback((index) => {
    setExpanded(index === 1);
    if (index === 1) setPulled(true);
    else scroller.current?.scrollTo({ y: 0, animated: false });
  }, []);

  const startPull = () => setPulled(true);

  function toggle() {
    const index = expanded ? 0 : 1;
    moveTo(index);
    sheet.current.snapToIndex(index);
  }

  return (
    <HandleProps
      value={{ place, expanded, onToggle: toggle, onLayout: measureHandle, onDrag: startPull }}
    >
      <BottomSheet
        ref={sheet}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
        animateOnMount={false}
        animationConfigs={ANIMATION}
        // Otherwise screen readers see the whole sheet as one control.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel="Result"
        handleComponent={Handle}
        backgroundComponent={SheetBackground}
        containerStyle={styles.container}
        onAnimate={(_from, to) => to === 1 && startPull()}
        onChange={moveTo}
      >
        <BottomSheetScrollView ref={scroller} contentContainerStyle={{ paddingBottom: bottom }}>
          <View
            testID="summary"
            style={styles.content}
            onLayout={measureSummary}
            onTouchMove={startPull}
          >
            {summary}
          </View>
          {pulled && (
            <View style={[styles.content, styles.details, { marginTop: bottom }]}>{children}</View>
          )}
        </BottomSheetScrollView>
      </BottomSheet>
    </HandleProps>
  );
}

ResultSheet.propTypes = {
  place: PropTypes.string.isRequired,
  fullHeight: PropTypes.number.isRequired,
  summary: PropTypes.node.isRequired,
  onRestingHeight: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
