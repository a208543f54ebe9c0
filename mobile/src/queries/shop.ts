import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createService,
  updateService,
  updateShop,
  type CreateServiceRequest,
  type UpdateShopRequest,
} from '../services/api/generated';
import { countShopOrdersOptions, getShopOptions } from '../services/api/generated/@tanstack/react-query.gen';
import { invalidateTags, queryClient } from './queryClient';

export function useShop() {
  return useQuery(getShopOptions());
}

export function useShopOrderCounts() {
  return useQuery(countShopOrdersOptions());
}

export function useUpdateShop() {
  return useMutation({
    mutationFn: async (body: UpdateShopRequest) => (await updateShop({ body })).data,
    onSuccess: (shop) => queryClient.setQueryData(getShopOptions().queryKey, shop),
    meta: { skipErrorToast: true },
  });
}

/** Updates the service `serviceId`, or creates a service when it is undefined. */
export function useSaveService(serviceId?: string) {
  return useMutation({
    mutationFn: ({ kind, ...body }: CreateServiceRequest) =>
      serviceId ? updateService({ path: { id: serviceId }, body }) : createService({ body: { kind, ...body } }),
    onSuccess: () => invalidateTags('partners'),
    meta: { skipErrorToast: true },
  });
}
