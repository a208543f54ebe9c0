import type { PropsWithChildren } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Footer, Footnote, ScrollBody, Text, triggerHaptic } from '../../../components';
import { CodeField } from '../../../components/account/CodeField';
import limits from '../../../constants/limits.generated.json';
import { useDeliverToCustomer } from '../../../queries/jobs';
import { showFormErrors } from '../../../services/api/errors';
import { getFirstName } from '../../../utils/getFirstName';
import type { JobFormProps } from '../shared/JobFormScreen';

export function CodeProofForm({ order, onSuccess, children }: PropsWithChildren<JobFormProps>) {
  const { t } = useTranslation();
  const { mutate, isPending } = useDeliverToCustomer(order.id);
  const form = useForm({ defaultValues: { deliveryCode: '' }, reValidateMode: 'onSubmit' });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: 'deliveryCode',
    rules: { validate: (code) => code.length === limits.deliveryCodeLength || t('courier.deliver.codeIncomplete') },
  });

  function handleChange(code: string): void {
    form.clearErrors();
    onChange(code);
  }

  function handleError(requestError: unknown): void {
    triggerHaptic('error');
    showFormErrors(requestError, form);
  }

  const submitForm = form.handleSubmit((values) => mutate(values, { onSuccess, onError: handleError }));

  return (
    <>
      <ScrollBody>
        {children}
        <Card gap="lg" padding="lg">
          <Column gap="xs">
            <Text role="heading" variant="heading">
              {t('courier.deliver.codeTitle', { customer: getFirstName(order.customer.name) })}
            </Text>
            <Text color="textMuted">{t('courier.deliver.codeMessage')}</Text>
          </Column>
          <CodeField
            ref={ref}
            label={t('courier.deliver.codeField')}
            digitCount={limits.deliveryCodeLength}
            value={value}
            onChange={handleChange}
            error={error?.message}
          />
          {!error && (
            <Footnote
              icon="shield-checkmark-outline"
              message={t('courier.deliver.attemptsLeft', { count: order.deliveryCodeAttemptsLeft })}
            />
          )}
        </Card>
      </ScrollBody>
      <Footer>
        <Button
          icon="checkmark-circle-outline"
          label={t('courier.deliver.confirm')}
          onPress={submitForm}
          isPending={isPending}
          requiresConnection
        />
      </Footer>
    </>
  );
}
