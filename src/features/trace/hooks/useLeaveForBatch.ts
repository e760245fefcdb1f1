import { useAppNavigation } from '@/features/shell';

/** Swaps a form for its batch, unless the user left while a slow save was under way. */
export function useLeaveForBatch(): (batch: { code: string }) => void {
  const navigation = useAppNavigation();
  return ({ code }) => {
    if (navigation.isFocused()) {
      navigation.popTo('Batch', { code });
    }
  };
}
