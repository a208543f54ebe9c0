import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipGroup,
  Column,
  FieldError,
  Footer,
  Footnote,
  FormTextField,
  ScrollBody,
  SectionLabel,
} from '../../components';
import { ComplaintLinks } from '../../components/complaints/ComplaintLinks';
import { DiscardSheet } from '../../components/forms/DiscardSheet';
import { PhotoListField } from '../../components/photos/PhotoListField';
import limits from '../../constants/limits.generated.json';
import { useComplaints } from '../../queries/complaints';
import { getPageItems } from '../../queries/cursorQuery';
import type { OrderSummary } from '../../services/api/generated';
import { ClaimCard } from './ClaimCard';
import { useComplaintForm } from './useComplaintForm';

const CATEGORIES = [
  { value: 'damage', icon: 'shirt-outline' },
  { value: 'loss', icon: 'search-outline' },
  { value: 'late', icon: 'time-outline' },
  { value: 'price', icon: 'pricetag-outline' },
  { value: 'other', icon: 'ellipsis-horizontal' },
] as const;

export function ComplaintForm({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { category, photoUrls, isClaim, scrollRef, ...form } = useComplaintForm(order.id);
  const earlierComplaints = getPageItems(useComplaints({ orderId: order.id }).data);
  const categoryError = category.fieldState.error?.message;

  return (
    <>
      <ScrollBody ref={scrollRef}>
        <SectionLabel title={t('complaints.form.category')} />
        <ChipGroup
          label={t('complaints.form.category')}
          options={CATEGORIES.map((option) => ({ ...option, label: t(`complaints.categories.${option.value}`) }))}
          value={category.field.value}
          onChange={category.field.onChange}
          isWrapping
        />
        {categoryError ? <FieldError message={categoryError} /> : null}
        {order.insured && form.kind !== 'problem_report' && (
          <ClaimCard
            orderId={order.id}
            category={category.field.value}
            value={isClaim.field.value}
            onChange={isClaim.field.onChange}
            error={isClaim.fieldState.error?.message}
          />
        )}
        <Card>
          <FormTextField
            control={form.control}
            name="description"
            label={t('complaints.form.description')}
            placeholder={t('complaints.form.descriptionPlaceholder')}
            rules={{ required: t('complaints.form.descriptionRequired') }}
            multiline
          />
        </Card>
        <Column onLayout={form.savePhotosOffset}>
          <Card>
            <PhotoListField
              label={t('complaints.form.photos')}
              value={photoUrls.field.value}
              onChange={photoUrls.field.onChange}
              onPendingChange={form.setIsUploading}
              maxCount={limits.maxComplaintPhotoCount}
              error={photoUrls.fieldState.error?.message}
            />
          </Card>
        </Column>
        <Footnote icon="lock-closed-outline" message={t('complaints.form.privacy')} />
        {/* Last, because it loads after the form and would otherwise shift the fields. */}
        <ComplaintLinks
          title={t('complaints.form.earlier')}
          complaints={earlierComplaints}
          onOpen={(complaintId) => navigation.navigate('ComplaintDetail', { complaintId })}
        />
      </ScrollBody>
      <Footer>
        <Button
          label={t(`complaints.form.send.${form.kind}`)}
          onPress={form.submitForm}
          isPending={form.isSending}
          disabledReason={form.isUploading ? t('complaints.form.photosPending') : undefined}
          requiresConnection
        />
      </Footer>
      <DiscardSheet guard={form.guard} />
    </>
  );
}
