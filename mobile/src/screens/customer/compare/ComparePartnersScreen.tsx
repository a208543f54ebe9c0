import { useTranslation } from 'react-i18next';

import { IconButton, Screen, StackHeader } from '../../../components';
import { useActiveAddress } from '../../../hooks/useActiveAddress';
import type { ScreenProps } from '../../../navigation/types';
import { SourceOrderView } from '../booking/SourceOrderView';
import { ActiveAddressView } from '../partners/AddressStates';
import { useAddressAction } from '../partners/useAddressAction';
import { CompareSkeleton } from './CompareSkeleton';
import { OfferList } from './OfferList';

export function ComparePartnersScreen({ route }: ScreenProps<'ComparePartners'>) {
  const { t } = useTranslation();
  const { serviceKind, sourceOrderId } = route.params ?? {};
  const subtitle = useActiveAddress().address?.text;
  const addressButton = <IconButton {...useAddressAction()} variant="header" icon="location-outline" />;
  return (
    <Screen header={<StackHeader title={t('booking.compare.title')} subtitle={subtitle} trailing={addressButton} />}>
      <SourceOrderView orderId={sourceOrderId} skeleton={<CompareSkeleton />}>
        {(sourceOrder) => (
          <ActiveAddressView skeleton={<CompareSkeleton />}>
            {(address) => (
              <OfferList
                origin={address}
                initialKind={serviceKind ?? sourceOrder?.serviceKind ?? 'wash_fold'}
                sourceOrder={sourceOrder}
              />
            )}
          </ActiveAddressView>
        )}
      </SourceOrderView>
    </Screen>
  );
}
