import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '../components/common/ActionButton';
import Banner from '../components/common/Banner';
import Screen from '../components/common/Screen';
import DownloadOffer from '../components/offline/DownloadOffer';
import ChoiceList from '../components/search/ChoiceList';
import CoordinateFields from '../components/search/CoordinateFields';
import CurrentLocationPanel from '../components/search/CurrentLocationPanel';
import DescriptionField from '../components/search/DescriptionField';
import LookupFailure from '../components/search/LookupFailure';
import ModePicker from '../components/search/ModePicker';
import TractFields from '../components/search/TractFields';
import { useDevicePosition } from '../hooks/useDevicePosition';
import { useHeaderAwayWhileTyping } from '../hooks/useHeaderAwayWhileTyping';
import { useHeight } from '../hooks/useHeight';
import { useLookup } from '../hooks/useLookup';
import { useSearchForm } from '../hooks/useSearchForm';
import { useToastClearance } from '../hooks/useToastClearance';
import { checkAccessQuietly } from '../services/accessService';
import { searchRequest } from '../services/searchRequests';
import { isUnanswered } from '../services/apiError';
import { useSearchAccess } from '../stores/accessStore';
import { useSearchStore } from '../stores/searchStore';
import { useSettingsStore } from '../stores/settingsStore';
import { meridianChange } from '../utils/searchForm';

export default function SearchScreen() {
  const navigation = useNavigation();
  const { canSearch, reason } = useSearchAccess();
  const lookup = useLookup((found) => navigation.navigate(found.deed ? 'Deed' : 'Result', found));
  const form = useSearchForm({
    onEdit: lookup.reset,
    onSubmit: (values) => void lookup.run(searchRequest(values, position.fix)),
  });
  const { mode } = form.values;
  const isCurrent = mode === 'current';
  const position = useDevicePosition({ ask: 'always', enabled: isCurrent });

  const { scrollRef, onHeaderLayout } = useHeaderAwayWhileTyping(mode === 'mtrs');

  // A default chosen in Settings applies at once, unless it would move a half-typed description.
  const defaultState = useSettingsStore((settings) => settings.defaultState);
  const adoptState = useEffectEvent((state) => {
    const { values } = form;
    if (state && state !== values.state && !values.township) {
      form.change(meridianChange(values, state));
    }
  });
  useEffect(() => adoptState(defaultState), [defaultState]);

  const chooseMode = (chosen) =>
    chosen === 'map' ? navigation.navigate('MapPick') : form.change({ mode: chosen });
  const ready = canSearch && !form.problems && (!isCurrent || Boolean(position.fix));
  // The form is sent afresh, since the phone may have moved since the search failed.
  const retry = ready ? form.submit : lookup.reset;

  const { failure, candidates } = lookup;
  const lastFoundIn = useSearchStore((search) => search.lastFoundIn);
  const focused = useIsFocused();

  const [footerHeight, measureFooter] = useHeight();
  useToastClearance(useBottomTabBarHeight() - useSafeAreaInsets().bottom + footerHeight);

  const footer = (
    <>
      {!canSearch && (
        <Banner action={{ label: 'Check now', onPress: checkAccessQuietly }}>{reason}</Banner>
      )}
      <LookupFailure lookup={{ ...lookup, retry }} hidden={Boolean(candidates)} />
      {failure && isUnanswered(failure) && <DownloadOffer offline state={failure.state} />}
      {/* Made only once, so it waits until the user is back here to see it. */}
      {!failure && focused && lastFoundIn && <DownloadOffer state={lastFoundIn} />}
      <ActionButton
        label={isCurrent ? 'Use my location' : 'Search'}
        icon={isCurrent ? 'locate' : 'search'}
        loading={lookup.busy}
        disabled={!ready}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title="Find land" footer={footer} onFooterLayout={measureFooter} scrollRef={scrollRef}>
      <ModePicker mode={mode} onChange={chooseMode} onLayout={onHeaderLayout} />
      {(mode === 'section' || mode === 'quarter') && <TractFields form={form} />}
      {mode === 'latlon' && <CoordinateFields form={form} />}
      {mode === 'mtrs' && <DescriptionField form={form} />}
      {isCurrent && <CurrentLocationPanel position={position} />}
      <ChoiceList lookup={lookup} />
    </Screen>
  );
}
