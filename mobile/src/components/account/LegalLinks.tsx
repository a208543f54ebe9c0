import { useTranslation } from 'react-i18next';

import { useConfig } from '../../queries/config';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { openLink } from './openLink';

export function LegalLinks() {
  const { t } = useTranslation();
  const { privacyPolicyUrl, termsUrl } = useConfig() ?? {};
  if (!privacyPolicyUrl && !termsUrl) return null;
  return (
    <ButtonRow>
      {privacyPolicyUrl && (
        <Button variant="link" label={t('account.privacyPolicy')} onPress={() => openLink(privacyPolicyUrl)} />
      )}
      {termsUrl && <Button variant="link" label={t('account.terms')} onPress={() => openLink(termsUrl)} />}
    </ButtonRow>
  );
}
