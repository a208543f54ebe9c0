import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PagedList, QueryView, Screen, ScrollBody, SectionHeading } from '../../components';
import { useActiveAddress } from '../../hooks/useActiveAddress';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNearbyPartners } from '../../queries/partners';
import { invalidateTags } from '../../queries/queryClient';
import type { AddressResponse } from '../../services/api/generated';
import { BalanceCard, BalanceCardSkeleton } from './home/BalanceCard';
import { HomeHeader } from './home/HomeHeader';
import { HomeSkeleton } from './home/HomeSkeleton';
import { ServiceGrid } from './home/ServiceGrid';
import { HomeOrders } from './orders/HomeOrders';
import { NoAddressState, NoPartnersState } from './partners/AddressStates';
import { PartnerCard, PartnerCardSkeleton } from './partners/PartnerCard';

function refreshHome(): Promise<void> {
  return invalidateTags('addresses', 'notifications', 'orders', 'partners', 'wallet');
}

function HomeFeed({ address, isRefreshOnHeader }: { address: AddressResponse; isRefreshOnHeader: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNearbyPartners(address);
  const hasNoPartners = query.data?.pages[0]?.items.length === 0;
  const header = (
    <>
      <BalanceCard />
      <HomeOrders />
      {!hasNoPartners && (
        <>
          <ServiceGrid />
          <SectionHeading
            title={t('booking.home.nearby')}
            action={{
              label: t('booking.home.map'),
              icon: 'map-outline',
              onPress: () => navigation.navigate('PartnerMap'),
            }}
          />
        </>
      )}
    </>
  );
  return (
    <PagedList
      query={query}
      header={header}
      skeleton={Array.from({ length: 4 }, (_, index) => (
        <PartnerCardSkeleton key={index} />
      ))}
      empty={<NoPartnersState />}
      renderItem={(partner) => <PartnerCard partner={partner} />}
      onRefresh={refreshHome}
      isRefreshOnHeader={isRefreshOnHeader}
    />
  );
}

export function HomeScreen() {
  const { address, query } = useActiveAddress();
  // BalanceCard continues the header only while online.
  const isRefreshOnHeader = useIsOnline();
  return (
    <Screen header={<HomeHeader />}>
      {address ? (
        <HomeFeed address={address} isRefreshOnHeader={isRefreshOnHeader} />
      ) : (
        <ScrollBody onRefresh={refreshHome} isRefreshOnHeader={isRefreshOnHeader}>
          {/* A loaded address replaces this scroll view, which would cancel a press on the card. */}
          {query.isLoading ? <BalanceCardSkeleton /> : <BalanceCard />}
          <HomeOrders />
          <QueryView isInline query={query} skeleton={<HomeSkeleton />}>
            {() => <NoAddressState />}
          </QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}
