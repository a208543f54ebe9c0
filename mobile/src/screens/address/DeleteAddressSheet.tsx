import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showSuccessToast } from '../../components';
import { useDeleteAddress } from '../../queries/addresses';
import type { AddressResponse } from '../../services/api/generated';

type DeleteAddressSheetProps = { address: AddressResponse; onClose: () => void };

export function DeleteAddressSheet({ address: { id, label }, onClose }: DeleteAddressSheetProps) {
  const { t } = useTranslation();
  const { mutate: deleteAddress, isPending, error } = useDeleteAddress();

  function handleDeleted(): void {
    onClose();
    showSuccessToast(t('address.deletion.done'));
  }

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title={t('address.deletion.title', { label })}
      message={t('address.deletion.message')}
      confirmLabel={t('address.deletion.confirm')}
      onConfirm={() => deleteAddress({ path: { id } }, { onSuccess: handleDeleted })}
      isPending={isPending}
      error={error}
      isDestructive
    />
  );
}
