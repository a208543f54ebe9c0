import { useMutation, useQuery } from '@tanstack/react-query';

import { createAddress, updateAddress, type CreateAddressRequest } from '../services/api/generated';
import { deleteAddressMutation, listAddressesOptions } from '../services/api/generated/@tanstack/react-query.gen';
import { invalidateTags } from './queryClient';

export function useAddresses() {
  return useQuery({ ...listAddressesOptions(), select: (page) => page.items });
}

/** Updates the address `id`, or creates one when `id` is undefined. */
export function useSaveAddress(id: string | undefined) {
  return useMutation({
    async mutationFn(body: CreateAddressRequest) {
      const response = await (id ? updateAddress({ path: { id }, body }) : createAddress({ body }));
      return response.data;
    },
    onSuccess: () => invalidateTags('addresses'),
    meta: { skipErrorToast: true },
  });
}

export function useDeleteAddress() {
  return useMutation({
    ...deleteAddressMutation(),
    onSuccess: () => invalidateTags('addresses'),
    meta: { skipErrorToast: true },
  });
}
