import { createPersistedStore } from './createPersistedStore';

export type WeighingValues = { weight: string; itemCount: number; garmentCount: string; scalePhotoUrl: string };
type PhotoProofValues = { photoUrl: string; recipientName: string };

type JobDraft = { weighing?: WeighingValues; photoProof?: PhotoProofValues };

/** Persisted because Android may kill the app while the photo picker is in front. */
const useJobDraftsStore = createPersistedStore<{ draftsByOrderId: Record<string, JobDraft> }>(
  { name: 'jobDrafts', version: 1, scope: 'user' },
  () => ({ draftsByOrderId: {} }),
);

export function getJobDraft(orderId: string): JobDraft {
  return useJobDraftsStore.getState().draftsByOrderId[orderId] ?? {};
}

export function saveJobDraft(orderId: string, draft: JobDraft): void {
  useJobDraftsStore.setState(({ draftsByOrderId }) => ({ draftsByOrderId: { ...draftsByOrderId, [orderId]: draft } }));
}

export function deleteJobDraft(orderId: string): void {
  const draftsByOrderId = { ...useJobDraftsStore.getState().draftsByOrderId };
  delete draftsByOrderId[orderId];
  useJobDraftsStore.setState({ draftsByOrderId });
}
