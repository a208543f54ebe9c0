import { useTranslation } from 'react-i18next';

import { HeaderSwitchSkeleton, QueryView, Screen, ScrollBody } from '../../components';
import { useShop } from '../../queries/shop';
import { OpenSwitch } from './OpenSwitch';
import { PartnerHeader } from './PartnerHeader';
import { SetupChecklist } from './shop/SetupChecklist';
import { ShopCover } from './shop/ShopCover';
import { ShopLinks } from './shop/ShopLinks';
import { ShopSections } from './shop/ShopSections';
import { ShopSkeleton } from './shop/shopSkeletons';

export function ShopScreen() {
  const { t } = useTranslation();
  const query = useShop();
  return (
    <Screen
      header={
        <PartnerHeader title={t('partner.shop.title')}>
          {query.isLoading && <HeaderSwitchSkeleton />}
          {query.data && <OpenSwitch shop={query.data} />}
        </PartnerHeader>
      }
    >
      <QueryView query={query} skeleton={<ShopSkeleton />}>
        {(shop) => (
          <ScrollBody onRefresh={query.refetch}>
            {!shop.checklist.isComplete && <SetupChecklist checklist={shop.checklist} />}
            <ShopCover shop={shop} />
            <ShopLinks shop={shop} />
            <ShopSections shop={shop} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
