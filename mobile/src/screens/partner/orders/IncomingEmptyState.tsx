import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, showErrorToast } from '../../../components';
import { useUpdateShop } from '../../../queries/shop';
import type { ShopResponse } from '../../../services/api/generated';
import { SetupChecklist } from '../shop/SetupChecklist';

export function IncomingEmptyState({ shop }: { shop: ShopResponse | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateShop();

  if (shop && !shop.checklist.isComplete) return <SetupChecklist checklist={shop.checklist} />;
  if (shop && !shop.isOpen) {
    return (
      <EmptyState
        illustration="waiting"
        title={t('partner.incoming.pausedTitle')}
        message={t('partner.incoming.pausedMessage')}
        action={{
          label: t('partner.incoming.resume'),
          isPending: update.isPending,
          requiresConnection: true,
          onPress: () => update.mutate({ isOpen: true }, { onError: (error) => showErrorToast(error) }),
        }}
      />
    );
  }
  return (
    <EmptyState
      illustration="orders"
      title={t('partner.incoming.emptyTitle')}
      message={t('partner.incoming.emptyMessage')}
      action={{
        label: t('partner.incoming.openBoard'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Board' }),
      }}
    />
  );
}
