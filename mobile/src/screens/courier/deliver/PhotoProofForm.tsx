import { useEffect, useState, type PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Footer, FormTextField, ScrollBody } from '../../../components';
import { useDeliverToCustomer } from '../../../queries/jobs';
import { showFormErrors } from '../../../services/api/errors';
import { getJobDraft, saveJobDraft } from '../../../store/jobDrafts';
import type { JobFormProps } from '../shared/JobFormScreen';
import { RequiredPhotoField } from '../shared/RequiredPhotoField';

export function PhotoProofForm({ order, onSuccess, children }: PropsWithChildren<JobFormProps>) {
  const { t } = useTranslation();
  const { mutate, isPending } = useDeliverToCustomer(order.id);
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({ defaultValues: getJobDraft(order.id).photoProof ?? { photoUrl: '', recipientName: '' } });
  const { control, subscribe, handleSubmit } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveJobDraft(order.id, { photoProof: { ...values } }),
      }),
    [subscribe, order.id],
  );

  const submitForm = handleSubmit((values) =>
    mutate(values, { onSuccess, onError: (error) => showFormErrors(error, form) }),
  );

  return (
    <>
      <ScrollBody>
        {children}
        <Card isDivided>
          <RequiredPhotoField
            control={control}
            name="photoUrl"
            label={t('courier.deliver.photo')}
            hint={t('courier.deliver.photoHint')}
            onPendingChange={setIsUploading}
          />
          <FormTextField
            control={control}
            name="recipientName"
            rules={{ required: t('common.field.required') }}
            label={t('courier.deliver.recipient')}
            placeholder={t('courier.deliver.recipientPlaceholder')}
            icon="person-circle-outline"
            autoCapitalize="words"
            autoComplete="off"
            returnKeyType="done"
          />
        </Card>
      </ScrollBody>
      <Footer>
        <Button
          icon="checkmark-circle-outline"
          label={t('courier.deliver.confirm')}
          onPress={submitForm}
          isPending={isPending}
          disabledReason={isUploading ? t('photos.uploadPending') : null}
          requiresConnection
        />
      </Footer>
    </>
  );
}
