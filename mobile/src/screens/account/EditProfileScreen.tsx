import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, showSuccessToast } from '../../components';
import { NameField } from '../../components/account/AccountFields';
import { FormScreen } from '../../components/account/FormScreen';
import { DiscardSheet } from '../../components/forms/DiscardSheet';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/types';
import { useUpdateMe } from '../../queries/account';
import { useCurrentUser } from '../../queries/session';
import { showFormErrors } from '../../services/api/errors';
import { AvatarField } from './AvatarField';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  const user = useCurrentUser();
  const updateMe = useUpdateMe({ skipErrorToast: true });
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const form = useForm({
    defaultValues: {
      name: user.name,
      phone: user.phone ? formatPhone(user.phone) : '',
      vehiclePlate: user.vehiclePlate ?? '',
      photoUrl: user.photoUrl,
    },
  });
  const guard = useDiscardGuard(form.formState.isDirty || isPhotoPending);

  function handleSaved(): void {
    showSuccessToast(t('account.edit.saved'));
    guard.allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(({ phone, vehiclePlate, ...values }) => {
    if (isPhotoPending) return;
    updateMe.mutate(
      { ...values, phone: phone || undefined, vehiclePlate: vehiclePlate || undefined },
      { onSuccess: handleSaved, onError: (error) => showFormErrors(error, form) },
    );
  });

  return (
    <FormScreen
      title={t('account.edit.title')}
      submitLabel={t('common.save')}
      onSubmit={submitForm}
      isPending={updateMe.isPending}
      disabledReason={isPhotoPending ? t('account.edit.photoPending') : undefined}
    >
      <Controller
        control={form.control}
        name="photoUrl"
        render={({ field: { value, onChange } }) => (
          <AvatarField name={user.name} value={value} onChange={onChange} onPendingChange={setIsPhotoPending} />
        )}
      />
      <NameField control={form.control} name="name" onSubmitEditing={() => form.setFocus('phone')} />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('account.phone')}
        icon="call-outline"
        hint={t('account.edit.phoneHint')}
        rules={{ required: user.phone !== null && t('account.edit.phoneRequired') }}
        inputMode="tel"
        autoComplete="tel"
      />
      {user.role === 'courier' && (
        <FormTextField
          control={form.control}
          name="vehiclePlate"
          label={t('account.vehiclePlate')}
          icon="bicycle-outline"
          hint={t('account.edit.plateHint')}
          rules={{ required: user.vehiclePlate !== null && t('account.edit.plateRequired') }}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
      <DiscardSheet guard={guard} />
    </FormScreen>
  );
}
