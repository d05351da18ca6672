export { applyMutation, checkMutation } from './dispatch';
export { getPendingEvents } from './events/pendingEvents';
export { getPendingInspections } from './pendingInspections';
export { getFileRefs, getReferencedIds, remapItemId } from './references';
export type { MutationContext } from './types';
