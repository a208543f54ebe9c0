import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ChipGroup,
  Footer,
  Footnote,
  FormMoneyField,
  FormSkeleton,
  FormTextField,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  SectionLabel,
  ServiceTile,
  StackHeader,
  SwitchRow,
} from '../../../components';
import { DiscardSheet } from '../../../components/forms/DiscardSheet';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { useShop } from '../../../queries/shop';
import type { ServiceResponse } from '../../../services/api/generated';
import { createIntegerRules } from '../createIntegerRules';
import { KindPicker } from './KindPicker';
import { useServiceForm } from './useServiceForm';

function ServiceForm({ priceList, service }: { priceList: ServiceResponse[]; service?: ServiceResponse }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormat();
  const { form, guard, selectKind, submitForm, isSaving } = useServiceForm(priceList, service);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { field: expressField, fieldState: expressState } = useController({ control, name: 'isExpress' });
  const { field: unitField } = useController({ control, name: 'unit' });
  const { field: activeField } = useController({ control, name: 'active' });
  const speedOptions = [
    { value: false, label: t('partner.services.regular') },
    { value: true, label: t('partner.services.express') },
  ];
  const unitOptions = (['kg', 'item'] as const).map((unit) => ({
    value: unit,
    label: t('partner.services.perUnit', { unit: formatUnit({ kind, unit }) }),
  }));

  return (
    <>
      <ScrollBody>
        {service ? (
          <Card>
            <SwitchRow
              leading={<ServiceTile kind={kind} />}
              title={t('partner.services.active')}
              subtitle={t('partner.services.activeHint')}
              value={activeField.value}
              onValueChange={activeField.onChange}
            />
          </Card>
        ) : (
          <KindPicker value={kind} onChange={selectKind} />
        )}
        <SectionLabel title={t('partner.services.speed')} />
        <ChipGroup
          label={t('partner.services.speed')}
          options={speedOptions}
          value={expressField.value}
          onChange={expressField.onChange}
        />
        {expressState.error?.message && <Notice tone="danger" message={expressState.error.message} />}
        <SectionLabel title={t('partner.services.unit')} />
        <ChipGroup
          label={t('partner.services.unit')}
          options={unitOptions}
          value={unitField.value}
          onChange={unitField.onChange}
        />
        <FormMoneyField
          control={control}
          name="unitPrice"
          label={t('partner.services.price', { unit: formatUnit({ kind, unit: unitField.value }) })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('turnaroundHours')}
        />
        <FormTextField
          control={control}
          name="turnaroundHours"
          rules={createIntegerRules(t('partner.services.turnaroundInvalid'))}
          label={t('partner.services.turnaround')}
          hint={t('partner.services.turnaroundHint')}
          icon="time-outline"
          inputMode="numeric"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        {service && <Footnote icon="information-circle-outline" message={t('partner.services.footnote')} />}
      </ScrollBody>
      <Footer>
        <Button label={t('partner.services.save')} onPress={submitForm} isPending={isSaving} requiresConnection />
      </Footer>
      <DiscardSheet guard={guard} />
    </>
  );
}

export function ShopServiceScreen({ route }: ScreenProps<'ShopService'>) {
  const { t } = useTranslation();
  const query = useShop();
  const serviceId = route.params?.serviceId;
  const service = query.data?.services.find(({ id }) => id === serviceId);
  return (
    <Screen
      header={
        <StackHeader
          title={t(serviceId ? 'partner.services.editTitle' : 'partner.services.add')}
          subtitle={service && t(`common.services.${service.kind}`)}
        />
      }
    >
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(shop) => <ServiceForm priceList={shop.services} service={service} />}
      </QueryView>
    </Screen>
  );
}
