import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, FormTextField } from '../../../components';
import { useUpdateMe } from '../../../queries/account';
import { getApiError, getErrorMessage } from '../../../services/api/errors';

type PhoneSheetProps = { onSaved: () => void; onClose: () => void };

export function PhoneSheet({ onSaved, onClose }: PhoneSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { phone: '' } });
  const updateMe = useUpdateMe({ skipErrorToast: true });

  const savePhone = form.handleSubmit((values) =>
    updateMe.mutate(values, {
      onSuccess() {
        onClose();
        onSaved();
      },
      onError: (error) =>
        form.setError('phone', { message: getApiError(error)?.fields?.phone ?? getErrorMessage(error) }),
    }),
  );

  return (
    <ConfirmSheet
      isVisible
      title={t('booking.phone.title')}
      message={t('booking.phone.message')}
      confirmLabel={t('booking.phone.confirm')}
      onConfirm={savePhone}
      onClose={onClose}
      isPending={updateMe.isPending}
      hasCancelButton={false}
      hasUnsavedInput={form.formState.isDirty}
    >
      <FormTextField
        control={form.control}
        name="phone"
        label={t('account.phone')}
        icon="call-outline"
        rules={{ required: t('common.field.required') }}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={savePhone}
      />
    </ConfirmSheet>
  );
}
