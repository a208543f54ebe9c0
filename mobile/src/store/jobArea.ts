import type { SelectedPlace } from '../utils/point';
import { createPersistedStore } from './createPersistedStore';

type JobAreaState = {
  /** Replaces the device's position as the origin of the job search. */
  area: SelectedPlace | null;
  setArea: (area: SelectedPlace | null) => void;
};

export const useJobAreaStore = createPersistedStore<JobAreaState>(
  { name: 'jobArea', version: 1, scope: 'user' },
  (set) => ({ area: null, setArea: (area) => void set({ area }) }),
);
