import PropTypes from 'prop-types';
import { KeyboardAvoidingView, ScrollView, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { screenStyles as styles } from '../../styles/common.styles';
import RoundButton from './RoundButton';

/**
 * A page that keeps clear of the status bar and the keyboard. `accessory` sits beside the title,
 * and `footer` stays in view under the content. Outside the tabs, use a Page.
 */
export default function Screen({
  title,
  accessory,
  onBack,
  footer,
  onFooterLayout,
  scroll = true,
  scrollRef,
  edges = ['top', 'left', 'right'],
  children,
}) {
  const content = (
    <>
      {Boolean(title) && (
        <View style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack && (
            <RoundButton
              plain
              label="Back"
              icon="arrow-back"
              onPress={onBack}
              style={styles.back}
            />
          )}
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </>
  );
  return (
    <SafeAreaView edges={edges} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrolled]}
          >
            {content}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{content}</View>
        )}
        {footer && (
          <View style={[styles.column, styles.footer]} onLayout={onFooterLayout}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

Screen.propTypes = {
  title: PropTypes.string,
  accessory: PropTypes.node,
  onBack: PropTypes.func,
  footer: PropTypes.node,
  onFooterLayout: PropTypes.func,
  scroll: PropTypes.bool,
  scrollRef: PropTypes.object,
  edges: PropTypes.arrayOf(PropTypes.string),
  children: PropTypes.node,
};
