import { create } from 'zustand';

interface LastScanState {
  targetIdByCompanyId: Readonly<Record<string, string>>;
  setLastScan(companyId: string, targetId: string): void;
}

/** The record that was scanned last in each company, since the app started. */
export const useLastScanStore = create<LastScanState>((set) => ({
  targetIdByCompanyId: {},
  setLastScan: (companyId, targetId) =>
    set((state) => ({
      targetIdByCompanyId: { ...state.targetIdByCompanyId, [companyId]: targetId },
    })),
}));
