import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { showSuccessToast } from '../../components';

/** The state of a sheet that confirms `mutation`, shows its error, and closes with a toast on success. */
export function useActionSheet<Data, Failure, Variables>(
  mutation: UseMutationResult<Data, Failure, Variables>,
  successMessage: string,
) {
  const [isVisible, setIsVisible] = useState(false);

  function handleSuccess(): void {
    setIsVisible(false);
    showSuccessToast(successMessage);
  }

  return {
    openSheet() {
      mutation.reset();
      setIsVisible(true);
    },
    submitAction: (variables: Variables) => mutation.mutate(variables, { onSuccess: handleSuccess }),
    sheetProps: { isVisible, onClose: () => setIsVisible(false), isPending: mutation.isPending, error: mutation.error },
  };
}
