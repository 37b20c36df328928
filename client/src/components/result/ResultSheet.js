import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHeight } from '../../hooks/useHeight';
import { useSettled } from '../../hooks/useSettled';
import { useSheetStage } from '../../hooks/useSheetStage';
import { useToastClearance } from '../../hooks/useToastClearance';
import { resultSheetStyles as styles } from '../../styles/result.styles';
import SheetHandle from './SheetHandle';

const GLIDE = { duration: 220 };

/** The height that the summary may take before its end is cut off. */
export const SummaryRoom = createContext(Infinity);

// The sheet takes its handle as a component. A new one at each change would drop the focus.
const HandleProps = createContext(null);

function Handle() {
  return <SheetHandle {...useContext(HandleProps)} />;
}

// The library's own background is announced as a slider.
function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

Background.propTypes = { style: PropTypes.any };

/**
 * A sheet whose first stop is as tall as `summary`, up to `restingLimit`. `children` are mounted
 * only while it is lifted from there, and `actions` stay in view at every height.
 */
export default function ResultSheet({
  heading,
  moreLabel,
  fullHeight,
  restingLimit,
  summary,
  actions,
  onRestingHeight,
  children,
}) {
  const sheet = useRef(null);
  const scroller = useRef(null);
  const { bottom } = useSafeAreaInsets();
  const [handleHeight, measureHandle] = useHeight();
  const [summaryHeight, measureSummary] = useHeight();
  const [actionsHeight, measureActions] = useHeight();
  const { stage, animatedIndex } = useSheetStage();
  const expanded = stage === 'expanded';

  const measured = handleHeight > 0 && summaryHeight > 0 && actionsHeight > 0;
  const settled = useSettled(measured) && measured;
  const wanted = measured ? handleHeight + summaryHeight + actionsHeight : 1;
  const restingHeight = Math.min(wanted, restingLimit);
  useToastClearance((expanded ? actionsHeight : restingHeight) - bottom);
  const snapPoints = useMemo(() => [restingHeight, fullHeight], [restingHeight, fullHeight]);

  useEffect(() => {
    if (measured) onRestingHeight(restingHeight);
  }, [measured, restingHeight, onRestingHeight]);

  useEffect(() => {
    if (!expanded) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [expanded, stage]);

  const toggle = () => sheet.current.snapToIndex(expanded ? 0 : 1);

  return (
    <HandleProps
      value={{ heading, moreLabel, expanded, onToggle: toggle, onLayout: measureHandle }}
    >
      <BottomSheet
        ref={sheet}
        snapPoints={snapPoints}
        animatedIndex={animatedIndex}
        enableDynamicSizing={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animateOnMount={false}
        animationConfigs={GLIDE}
        // Even with `animateOnMount` off, the sheet would slide in to its first stop.
        overrideReduceMotion={settled ? ReduceMotion.System : ReduceMotion.Always}
        // Otherwise screen readers see the whole sheet as one control.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel="Result"
        handleComponent={Handle}
        backgroundComponent={Background}
        containerStyle={styles.container}
      >
        <BottomSheetScrollView
          ref={scroller}
          contentContainerStyle={{ paddingBottom: actionsHeight }}
        >
          <View testID="summary" style={styles.content} onLayout={measureSummary}>
            <SummaryRoom value={measured ? restingLimit - handleHeight - actionsHeight : Infinity}>
              {summary}
            </SummaryRoom>
          </View>
          {stage !== 'resting' && <View style={styles.content}>{children}</View>}
        </BottomSheetScrollView>
      </BottomSheet>
      <View style={styles.dock}>
        <View
          style={[styles.actions, (expanded || wanted > restingLimit) && styles.overContent]}
          onLayout={measureActions}
        >
          {actions}
          <View style={{ height: bottom }} />
        </View>
      </View>
    </HandleProps>
  );
}

ResultSheet.propTypes = {
  heading: PropTypes.string.isRequired,
  moreLabel: PropTypes.string,
  restingLimit: PropTypes.number.isRequired,
  actions: PropTypes.node.isRequired,
  fullHeight: PropTypes.number.isRequired,
  summary: PropTypes.node.isRequired,
  onRestingHeight: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};
