import { useTranslation } from 'react-i18next';

import { Button, Column, FieldError, ListRow } from '../../../components';
import { useAddressAction } from '../partners/useAddressAction';
import type { OrderDraft } from './useOrderDraft';

export function AddressField({ draft: { address, addressError } }: { draft: OrderDraft }) {
  const { t } = useTranslation();
  const { label, onPress } = useAddressAction();
  if (!address) return <ListRow icon="location" title={t('booking.noAddress.title')} onPress={onPress} />;
  return (
    <Column gap="sm">
      <ListRow
        icon="location"
        title={address.text}
        titleLines={3}
        subtitle={address.note ?? address.label}
        subtitleLines={2}
        trailing={<Button variant="link" label={t('common.change')} accessibilityLabel={label} onPress={onPress} />}
      />
      {addressError ? <FieldError message={addressError} /> : null}
    </Column>
  );
}
