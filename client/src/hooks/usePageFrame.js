import { useNavigation, useRoute } from '@react-navigation/native';

/** Page props for a screen that is a tab, but is pushed over Subscription Required when lapsed. */
export function usePageFrame() {
  const navigation = useNavigation();
  const pushed = useRoute().params?.pushed;
  return pushed ? { onBack: () => navigation.goBack() } : { inTabs: true };
}
