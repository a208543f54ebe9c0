import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { IconButton } from '../buttons/IconButton';
import { showErrorToast } from '../feedback/toast';

type CallButtonProps = Pick<ComponentProps<typeof IconButton>, 'variant'> & { name: string; phone: string };

export function CallButton({ name, phone, variant }: CallButtonProps) {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();

  function openDialer(): void {
    Linking.openURL(`tel:${phone}`).catch(() => showErrorToast(t('chat.callFailed', { phone: formatPhone(phone) })));
  }

  return <IconButton variant={variant} icon="call-outline" label={t('chat.call', { name })} onPress={openDialer} />;
}
