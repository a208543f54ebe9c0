import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  Footer,
  QueryView,
  Screen,
  ScrollBody,
  showSuccessToast,
  StackHeader,
} from '../../components';
import { useActiveAddress } from '../../hooks/useActiveAddress';
import type { ScreenProps } from '../../navigation/types';
import type { AddressResponse } from '../../services/api/generated';
import { AddressCard, AddressCardsSkeleton } from './AddressCard';
import { DeleteAddressSheet } from './DeleteAddressSheet';

export function AddressesScreen({ navigation, route }: ScreenProps<'Addresses'>) {
  const { t } = useTranslation();
  const { address: activeAddress, selectAddress, query } = useActiveAddress();
  const [addressToDelete, setAddressToDelete] = useState<AddressResponse | null>(null);
  const isPicker = route.params?.isPicker;

  function switchAddress({ id, label }: AddressResponse): void {
    selectAddress(id);
    if (isPicker) navigation.goBack();
    else showSuccessToast(t('address.list.selected', { label }));
  }

  return (
    <Screen header={<StackHeader title={t(isPicker ? 'address.list.pickerTitle' : 'address.list.title')} />}>
      <QueryView query={query} skeleton={<AddressCardsSkeleton />}>
        {(addresses) => (
          <ScrollBody onRefresh={query.refetch}>
            {addresses.length === 0 && (
              <EmptyState
                illustration="address"
                title={t('address.list.emptyTitle')}
                message={t('address.list.emptyMessage')}
              />
            )}
            {addresses.map((address) => (
              <AddressCard
                key={address.id}
                address={address}
                isActive={address.id === activeAddress?.id}
                onSelect={() => switchAddress(address)}
                onEdit={() => navigation.navigate('AddressForm', { address })}
                onDelete={() => setAddressToDelete(address)}
              />
            ))}
          </ScrollBody>
        )}
      </QueryView>
      <Footer>
        <Button
          icon="add"
          label={t('address.list.add')}
          onPress={() => navigation.navigate('AddressSearch')}
          requiresConnection
        />
      </Footer>
      {addressToDelete && <DeleteAddressSheet address={addressToDelete} onClose={() => setAddressToDelete(null)} />}
    </Screen>
  );
}
