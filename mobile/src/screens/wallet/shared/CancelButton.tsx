import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../../../components';

type CancelButtonProps = {
  label: string;
  title: string;
  message: string;
  mutation: { mutate: () => void; isPending: boolean; error: unknown };
};

/** Runs `mutation` after confirmation. The parent unmounts it once there is nothing left to cancel. */
export function CancelButton({ label, title, message, mutation }: CancelButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="outline" label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={title}
        message={message}
        confirmLabel={t('wallet.confirmCancel')}
        isDestructive
        onConfirm={() => mutation.mutate()}
        isPending={mutation.isPending}
        error={mutation.error}
      />
    </>
  );
}
