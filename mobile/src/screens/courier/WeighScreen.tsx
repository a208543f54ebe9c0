import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Footer, ScrollBody, SectionLabel } from '../../components';
import { useIsLargeText } from '../../components/primitives/FontScaleLimit';
import type { ScreenProps } from '../../navigation/types';
import { CustomerSummary } from './shared/CustomerSummary';
import { JobFormScreen, type JobFormProps } from './shared/JobFormScreen';
import { OrderNotes } from './shared/OrderNotes';
import { useJob } from './shared/useJob';
import { ApprovalWarning } from './weigh/ApprovalWarning';
import { PerItemFields, PerKgFields } from './weigh/MeasurementFields';
import { PricePreviewCard } from './weigh/PricePreviewCard';
import { useWeighingForm } from './weigh/useWeighingForm';
import { WeighingSkeleton } from './weigh/WeighingSkeleton';

function WeighingForm({ order, onSuccess }: JobFormProps) {
  const { t } = useTranslation();
  const { control, preview, isPending, scrollRef, saveFieldsOffset, submitForm } = useWeighingForm({
    order,
    onSuccess,
  });
  const [isUploading, setIsUploading] = useState(false);
  // With large text, a footer that holds the warning fills the space above the keyboard.
  const isWarningInFooter = !useIsLargeText();
  const isPerKg = order.unit === 'kg';
  const MeasurementFields = isPerKg ? PerKgFields : PerItemFields;

  return (
    <>
      <ScrollBody ref={scrollRef}>
        <CustomerSummary order={order} />
        <Column gap="md" onLayout={saveFieldsOffset}>
          <MeasurementFields
            order={order}
            control={control}
            previewErrors={preview.fieldErrors}
            onUploadingChange={setIsUploading}
          />
        </Column>
        <SectionLabel title={t('courier.weigh.preview')} />
        {!isWarningInFooter && <ApprovalWarning order={order} preview={preview} />}
        <PricePreviewCard preview={preview} />
        <OrderNotes order={order} />
      </ScrollBody>
      <Footer>
        {isWarningInFooter && <ApprovalWarning order={order} preview={preview} hasTotal />}
        <Button
          icon="checkmark-circle-outline"
          label={t(isPerKg ? 'courier.weigh.confirmWeight' : 'courier.weigh.confirmCount')}
          onPress={submitForm}
          isPending={isPending}
          disabledReason={isUploading ? t('photos.uploadPending') : null}
          requiresConnection
        />
      </Footer>
    </>
  );
}

export function WeighScreen({ route }: ScreenProps<'Weigh'>) {
  const { t } = useTranslation();
  const unit = useJob(route.params.orderId).query.data?.unit ?? 'kg';
  return (
    <JobFormScreen
      orderId={route.params.orderId}
      action="weigh"
      title={t(`courier.measuring.${unit}.action`)}
      skeleton={<WeighingSkeleton />}
      Form={WeighingForm}
    />
  );
}
