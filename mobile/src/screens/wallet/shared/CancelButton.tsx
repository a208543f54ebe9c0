import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, triggerHaptic } from '../../../components';

type CancelButtonProps = {
  variant: 'outline' | 'danger';
  label: string;
  title: string;
  message: string;
  mutation: UseMutationResult<unknown, unknown, void>;
};

/** Runs `mutation` after confirmation. The parent unmounts it once there is nothing left to cancel. */
export function CancelButton({ variant, label, title, message, mutation }: CancelButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant={variant} label={label} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={title}
        message={message}
        confirmLabel={t('wallet.confirmCancel')}
        isDestructive
        onConfirm={() => mutation.mutate(undefined, { onSuccess: () => triggerHaptic('success') })}
        isPending={mutation.isPending}
        error={mutation.error}
      />
    </>
  );
}
