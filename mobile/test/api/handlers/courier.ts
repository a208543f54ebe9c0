import type { JobResponse } from '../../../src/services/api/generated';
import { buildOrderInStatus, buildPrice } from '../../factories/orders';
import { FakeApiError } from '../FakeApiError';
import type { Handlers } from '../types';

export function createCourierState(): { openJobs: JobResponse[] } {
  return { openJobs: [] };
}

export const courierHandlers: Handlers = {
  listOpenJobs: (_request, state) => ({ items: state.openJobs, nextCursor: null }),
  listActiveJobs: (_request, state) => ({ items: state.orders.filter(({ leg }) => leg !== null), nextCursor: null }),
  acceptJob({ path }, state) {
    const job = state.openJobs.find(({ id }) => id === path.id);
    if (!job) throw new FakeApiError(409, { code: 'job_taken', message: 'Another courier has just taken this job.' });
    const order = buildOrderInStatus(job.leg === 'pickup' ? 'courier_assigned' : 'ready', {
      id: job.orderId,
      leg: job.leg,
    });
    state.openJobs = state.openJobs.filter(({ id }) => id !== job.id);
    state.orders.push(order);
    return order;
  },
  previewPrice: () => ({
    ...buildPrice({ billableQuantity: 4.2, subtotal: 29_400, total: 34_400 }),
    requiresApproval: false,
  }),
};
