import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Notice, type ChipOption } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { CodeProofForm } from './deliver/CodeProofForm';
import { DeliverySkeleton } from './deliver/DeliverySkeleton';
import { PhotoProofForm } from './deliver/PhotoProofForm';
import { CustomerSummary } from './shared/CustomerSummary';
import { JobFormScreen, type JobFormProps } from './shared/JobFormScreen';

type ProofMethod = 'code' | 'photo';

function DeliveryForm({ order, onSuccess }: JobFormProps) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<ProofMethod>('code');
  const isCodeLocked = order.deliveryCodeAttemptsLeft === 0;
  const ProofForm = method === 'code' && !isCodeLocked ? CodeProofForm : PhotoProofForm;
  const options: ChipOption<ProofMethod>[] = [
    { value: 'code', label: t('courier.deliver.code') },
    { value: 'photo', label: t('courier.deliver.photoAndName') },
  ];

  return (
    <ProofForm order={order} onSuccess={onSuccess}>
      <CustomerSummary order={order} />
      {isCodeLocked ? (
        <Notice tone="warning" message={t('courier.deliver.codeLocked')} />
      ) : (
        <ChipGroup
          label={t('courier.deliver.method')}
          options={options}
          value={method}
          onChange={setMethod}
          isWrapping
        />
      )}
    </ProofForm>
  );
}

export function DeliverScreen({ route }: ScreenProps<'Deliver'>) {
  const { t } = useTranslation();
  return (
    <JobFormScreen
      orderId={route.params.orderId}
      action="deliver_to_customer"
      title={t('courier.deliver.method')}
      skeleton={<DeliverySkeleton />}
      Form={DeliveryForm}
    />
  );
}
