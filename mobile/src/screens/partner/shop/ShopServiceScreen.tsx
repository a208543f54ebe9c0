import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Footer,
  FooterSkeleton,
  Footnote,
  QueryView,
  Screen,
  ScrollBody,
  ServiceTile,
  StackHeader,
  SwitchRow,
} from '../../../components';
import { DiscardSheet } from '../../../components/forms/DiscardSheet';
import type { ScreenProps } from '../../../navigation/types';
import { useShop } from '../../../queries/shop';
import type { ServiceResponse } from '../../../services/api/generated';
import { ServiceFormSkeleton } from './editorSkeletons';
import { KindPicker } from './KindPicker';
import { PriceFields, SpeedFields } from './ServiceFields';
import { useServiceForm } from './useServiceForm';

function ServiceForm({ priceList, service }: { priceList: ServiceResponse[]; service?: ServiceResponse }) {
  const { t } = useTranslation();
  const { form, guard, selectKind, submitForm, isSaving } = useServiceForm(priceList, service);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const { field: activeField } = useController({ control, name: 'active' });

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
        <SpeedFields form={form} />
        <PriceFields form={form} onSubmit={submitForm} />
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
      <QueryView
        query={query}
        skeleton={<ServiceFormSkeleton isNew={!serviceId} />}
        footerSkeleton={<FooterSkeleton />}
      >
        {(shop) => <ServiceForm priceList={shop.services} service={service} />}
      </QueryView>
    </Screen>
  );
}
