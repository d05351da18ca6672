import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useCompanyId, useCompanyRecords, useCompanyView } from '@/hooks/data';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { findScannedTarget, type Scan } from '@/lib/scan/scan';
import { isUsable, summarizeTargetStatus } from '@/lib/status';
import { findTargetByTagUid, type Target } from '@/lib/targets';
import { getTargetRoute } from '@/navigation/targetRoute';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useLastScanStore } from '@/store/lastScan.store';

/**
 * Replaces the Scan screen with the record that a scan identifies. A scan that identifies none is kept
 * as `unresolvedScan`, and its record opens as soon as a sync or a binding provides it.
 */
export function useScanResult() {
  const { haptics } = useDeviceAdapters();
  const navigation = useRootNavigation();
  const companyId = useCompanyId();
  const records = useCompanyRecords();
  const isReady = useCompanyView((view) => view.status === 'ready');
  const statusWindow = useStatusWindow();
  const setLastScan = useLastScanStore((state) => state.setLastScan);
  const [unresolvedScan, setUnresolvedScan] = useState<Scan | null>(null);

  // Builds the tag index while the user is still reaching for the tag.
  useEffect(() => void findTargetByTagUid(records, ''), [records]);

  // A partial first pull may lack the member or component that makes a record unsafe.
  const findTarget = (scan: Scan) => (isReady ? findScannedTarget(records, scan) : undefined);

  function openTarget(target: Target) {
    const { status } = summarizeTargetStatus(records, target, statusWindow);
    haptics.play(isUsable(status) ? 'success' : 'error');
    navigation.dispatch(
      StackActions.replace(...getTargetRoute(target.targetType, target.record.id)),
    );
    setLastScan(companyId, target.record.id);
  }

  function handleScan(scan: Scan) {
    const target = findTarget(scan);
    if (target) return openTarget(target);
    haptics.play('warning');
    setUnresolvedScan(scan);
  }

  const lateTarget = unresolvedScan ? findTarget(unresolvedScan) : undefined;
  const lateTargetId = lateTarget?.record.id;
  const openLateTarget = useEffectEvent(() => {
    if (lateTarget && navigation.isFocused()) openTarget(lateTarget);
  });
  useEffect(() => openLateTarget(), [lateTargetId]);

  return { unresolvedScan, handleScan, openTarget, clearScan: () => setUnresolvedScan(null) };
}
