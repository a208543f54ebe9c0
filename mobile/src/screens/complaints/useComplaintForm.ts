import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showSuccessToast } from '../../components';
import { useFormScroll } from '../../components/layout/useFormScroll';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFileComplaint } from '../../queries/complaints';
import { useCurrentUser } from '../../queries/session';
import { getApiError, showFormErrors } from '../../services/api/errors';
import type { ComplaintCategory, ComplaintKind, ComplaintResponse, Role } from '../../services/api/generated';

type ComplaintValues = {
  category: ComplaintCategory | null;
  description: string;
  photoUrls: string[];
  isClaim: boolean;
};

const DEFAULT_VALUES: ComplaintValues = { category: null, description: '', photoUrls: [], isClaim: false };

function getKind(role: Role, isClaim: boolean): ComplaintKind {
  if (role !== 'customer') return 'problem_report';
  return isClaim ? 'claim' : 'complaint';
}

export function useComplaintForm(orderId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: DEFAULT_VALUES, shouldFocusError: false });
  const { scrollRef, saveAnchorOffset, scrollToTop, scrollToAnchor } = useFormScroll();
  const { control } = form;
  const category = useController({
    control,
    name: 'category',
    rules: { required: t('complaints.form.categoryRequired') },
  });
  const photoUrls = useController({ control, name: 'photoUrls' });
  const isClaim = useController({ control, name: 'isClaim' });
  const [isUploading, setIsUploading] = useState(false);
  const guard = useDiscardGuard(form.formState.isDirty || isUploading);
  const kind = getKind(useCurrentUser().role, isClaim.field.value);
  const filing = useFileComplaint(kind);

  function showComplaint({ id }: ComplaintResponse): void {
    guard.allowLeave();
    showSuccessToast(t(`complaints.form.sent.${kind}`));
    navigation.dispatch(StackActions.replace('ComplaintDetail', { complaintId: id }));
  }

  function revealInvalidField(errors: FieldErrors<ComplaintValues>): void {
    if (errors.category) scrollToTop();
    else form.setFocus('description');
  }

  function showRefusal(error: unknown): void {
    showFormErrors(error, form);
    const fieldErrors = getApiError(error)?.fields;
    if (fieldErrors?.isClaim) scrollToTop();
    if (fieldErrors?.photoUrls) scrollToAnchor();
  }

  function sendValues(values: ComplaintValues): void {
    if (values.category === null) return;
    filing.mutate(
      { orderId, category: values.category, description: values.description, photoUrls: values.photoUrls },
      { onSuccess: showComplaint, onError: showRefusal },
    );
  }

  return {
    control,
    category,
    photoUrls,
    isClaim,
    kind,
    guard,
    isUploading,
    setIsUploading,
    isSending: filing.isPending,
    scrollRef,
    savePhotosOffset: saveAnchorOffset,
    submitForm: () => form.handleSubmit(sendValues, revealInvalidField)(),
  };
}
