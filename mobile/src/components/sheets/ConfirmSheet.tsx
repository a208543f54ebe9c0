import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import { ErrorNotice } from '../feedback/Notice';
import { Sheet, type SheetProps } from './Sheet';

export type ConfirmSheetProps = Omit<SheetProps, 'footer'> & {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  hasCancelButton?: boolean;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: unknown;
  requiresConnection?: boolean;
};

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  cancelLabel,
  hasCancelButton = true,
  isDestructive = false,
  isPending = false,
  error,
  requiresConnection = true,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            variant={isDestructive ? 'destructive' : 'accent'}
            label={confirmLabel}
            onPress={onConfirm}
            isPending={isPending}
            requiresConnection={requiresConnection}
          />
          {hasCancelButton && (
            <Button variant="outline" label={cancelLabel ?? t('common.goBack')} onPress={sheetProps.onClose} />
          )}
        </>
      }
    />
  );
}
