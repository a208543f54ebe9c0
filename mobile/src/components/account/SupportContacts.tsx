import { useTranslation } from 'react-i18next';

import { useConfig } from '../../queries/config';
import { ContactCard } from './ContactCard';

export function SupportContacts({ title }: { title?: string }) {
  const { t } = useTranslation();
  const config = useConfig();
  return (
    <ContactCard
      title={title}
      phone={config?.supportPhone}
      phoneLabel={t('account.help.call')}
      email={config?.supportEmail}
      emailLabel={t('account.help.write')}
    />
  );
}
