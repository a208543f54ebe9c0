import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { openLink } from '../account/openLink';
import { IconButton } from '../buttons/IconButton';

type CallButtonProps = Pick<ComponentProps<typeof IconButton>, 'variant'> & { name: string; phone: string };

export function CallButton({ name, phone, variant }: CallButtonProps) {
  const { t } = useTranslation();
  const { formatPhone } = useFormat();

  function openDialer(): void {
    openLink(`tel:${phone}`, t('chat.callFailed', { phone: formatPhone(phone) }));
  }

  return <IconButton variant={variant} icon="call-outline" label={t('chat.call', { name })} onPress={openDialer} />;
}
