import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, ScrollBody } from '../../../components';
import { useActiveAddress } from '../../../hooks/useActiveAddress';
import { useConfig } from '../../../queries/config';
import type { AddressResponse } from '../../../services/api/generated';
import { useAddressAction } from './useAddressAction';

export function NoAddressState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="address"
      title={t('booking.noAddress.title')}
      message={t('booking.noAddress.message')}
      action={useAddressAction()}
    />
  );
}

export function NoPartnersState() {
  const { t } = useTranslation();
  const config = useConfig();
  return (
    <EmptyState
      illustration="search"
      title={t('booking.noPartners.title')}
      message={t('booking.noPartners.message', { distance: config?.pricing.maxDistanceKm, city: config?.region.name })}
      action={useAddressAction()}
    />
  );
}

type ActiveAddressViewProps = {
  skeleton: ReactNode;
  footerSkeleton?: ReactNode;
  children: (address: AddressResponse) => ReactNode;
};

/** Renders `children` with the active address, or prompts for one. */
export function ActiveAddressView({ children, ...skeletonProps }: ActiveAddressViewProps) {
  const { address, query } = useActiveAddress();
  if (address) return children(address);
  return (
    <QueryView query={query} {...skeletonProps}>
      {() => (
        <ScrollBody>
          <NoAddressState />
        </ScrollBody>
      )}
    </QueryView>
  );
}
