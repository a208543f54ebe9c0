import { useForm } from 'react-hook-form';

import { DEFAULT_UNIT_BY_KIND, SERVICE_KINDS } from '../../../constants/serviceKinds';
import { useFormat } from '../../../hooks/useFormat';
import { useSaveService } from '../../../queries/shop';
import { showFormErrors } from '../../../services/api/errors';
import type { ServiceKind, ServiceResponse } from '../../../services/api/generated';
import { parseRupiah } from '../../../utils/parseRupiah';
import { useEditorExit } from './useEditorExit';

/** Edits `service`, or else adds a service to `priceList`, starting from a kind that it lacks. */
export function useServiceForm(priceList: ServiceResponse[], service?: ServiceResponse) {
  const { formatInteger } = useFormat();
  const save = useSaveService(service?.id);
  const hasRegular = (kind: ServiceKind) => priceList.some((item) => item.kind === kind && !item.isExpress);
  const initialKind = service?.kind ?? SERVICE_KINDS.find((kind) => !hasRegular(kind)) ?? 'wash_fold';
  const form = useForm({
    defaultValues: {
      kind: initialKind,
      isExpress: service?.isExpress ?? hasRegular(initialKind),
      unit: service?.unit ?? DEFAULT_UNIT_BY_KIND[initialKind],
      unitPrice: service ? formatInteger(service.unitPrice) : '',
      turnaroundHours: String(service?.turnaroundHours ?? ''),
      active: service?.active ?? true,
    },
  });
  const { guard, leaveAfterSave } = useEditorExit(form.formState.isDirty);

  function selectKind(kind: ServiceKind): void {
    form.setValue('kind', kind);
    form.setValue('unit', DEFAULT_UNIT_BY_KIND[kind]);
    form.setValue('isExpress', hasRegular(kind), { shouldValidate: true });
  }

  const submitForm = form.handleSubmit(({ unitPrice, turnaroundHours, ...values }) =>
    save.mutate(
      { ...values, unitPrice: parseRupiah(unitPrice) ?? 0, turnaroundHours: Number(turnaroundHours) },
      { onSuccess: leaveAfterSave, onError: (error) => showFormErrors(error, form) },
    ),
  );

  return { form, guard, selectKind, submitForm, isSaving: save.isPending };
}
