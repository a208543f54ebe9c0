import { useTranslation } from 'react-i18next';

import { Button, Footer, QueryView, Screen, ScrollBody, StackHeader } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useShop } from '../../../queries/shop';
import { SetupChecklist } from './SetupChecklist';
import { ShopCover } from './ShopCover';
import { ShopSections } from './ShopSections';
import { ShopSetupSkeleton } from './shopSkeletons';

/** The shop editor of a pending partner, who has no tabs yet. */
export function ShopSetupScreen({ navigation }: ScreenProps<'ShopSetup'>) {
  const { t } = useTranslation();
  const query = useShop();
  return (
    <Screen header={<StackHeader title={t('partner.shop.title')} />}>
      <QueryView query={query} skeleton={<ShopSetupSkeleton />}>
        {(shop) => (
          <>
            <ScrollBody onRefresh={query.refetch}>
              <SetupChecklist checklist={shop.checklist} />
              <ShopCover shop={shop} />
              <ShopSections shop={shop} />
            </ScrollBody>
            {shop.checklist.isComplete && (
              <Footer>
                <Button label={t('common.done')} onPress={navigation.goBack} />
              </Footer>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
