import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterSkeleton, QueryView, Screen, StackHeader } from '../../../components';
import { useActiveAddress } from '../../../hooks/useActiveAddress';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigation/types';
import { usePartner } from '../../../queries/partners';
import { joinDetails } from '../../../utils/joinDetails';
import { OrderForm } from './OrderForm';
import { OrderFormSkeleton } from './OrderFormSkeleton';
import { SourceOrderView } from './SourceOrderView';

export function NewOrderScreen({ route }: ScreenProps<'NewOrder'>) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { partnerId, sourceOrderId, ...prefill } = route.params;
  const { address } = useActiveAddress();
  // The form's query key is constant, so that a failed request after an address change cannot unmount the form.
  const [initialAddress] = useState(address);
  const partnerQuery = usePartner(partnerId, initialAddress);
  const distanceKm = usePartner(partnerId, address).data?.distanceKm ?? null;
  const subtitle = joinDetails(partnerQuery.data?.name, distanceKm !== null && formatDistance(distanceKm));
  const skeletonProps = { skeleton: <OrderFormSkeleton />, footerSkeleton: <FooterSkeleton hasTotal /> };

  return (
    <Screen header={<StackHeader title={t('booking.form.title')} subtitle={subtitle} />}>
      <SourceOrderView orderId={sourceOrderId} {...skeletonProps}>
        {(sourceOrder) => (
          <QueryView query={partnerQuery} {...skeletonProps}>
            {(partner) => <OrderForm partner={partner} prefill={{ ...prefill, sourceOrder }} />}
          </QueryView>
        )}
      </SourceOrderView>
    </Screen>
  );
}
