import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { DiscardSheet } from '@/components/ui';
import { openSheet } from '@/stores/sheetStore';

/** Asks before any back gesture discards typed input. Pass false while submitting, so that a save can navigate. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    openSheet(<DiscardSheet onDiscard={() => navigation.dispatch(data.action)} />),
  );
}
