export { DataProvider } from './DataProvider';
export {
  useCompany,
  useCompanyId,
  useCompanyRecords,
  useCompanyView,
  useCompanyViews,
  useReadyRecord,
  useRole,
  useToday,
  useTodayByCompanyId,
} from './useCompany';
export { useDraft, useDrafts } from './useDraft';
export { useEnqueue, useRefusal } from './useEnqueue';
export { useErrorMessage } from './useErrorMessage';
export { FileCompanyContext, useFiles, useFileUri } from './useFiles';
export {
  useCompanyQuery,
  useEvents,
  useInspection,
  useInspectionBatch,
  useInspectionLoader,
} from './useHistory';
export { useScreenScopedStore } from './useScreenStore';
export {
  useApi,
  useSession,
  useSessionActions,
  useSignedInSession,
  useSyncEngine,
  useUser,
} from './useSession';
export {
  useRefresh,
  useResolutions,
  useSyncStatus,
  useWaitingEntries,
  useWaitingUploads,
} from './useSyncStatus';
