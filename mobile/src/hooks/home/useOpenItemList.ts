import { DASHBOARD_DUE_DAYS, type Status } from '@/lib/status';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Returns a function that opens the items behind one of Home's counts. */
export function useOpenItemList(): (status: Status) => void {
  const navigation = useRootNavigation();
  return (status) =>
    navigation.navigate('Tabs', {
      screen: 'Equipment',
      params: {
        segment: 'items',
        status,
        dueWithinDays: status === 'due' ? DASHBOARD_DUE_DAYS : undefined,
      },
    });
}
