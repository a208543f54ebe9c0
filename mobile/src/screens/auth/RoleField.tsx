import { useTranslation } from 'react-i18next';

import { Card, Column, RadioRow, Text, type IconName } from '../../components';
import type { SignUpRequest } from '../../services/api/generated';

type SignUpRole = SignUpRequest['role'];

const OPTIONS: { role: SignUpRole; icon: IconName }[] = [
  { role: 'customer', icon: 'shirt' },
  { role: 'partner', icon: 'storefront' },
  { role: 'courier', icon: 'bicycle' },
];

export function RoleField({ value, onChange }: { value: SignUpRole; onChange: (role: SignUpRole) => void }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('auth.signUp.role')}>
      <Text variant="bodyStrong">{t('auth.signUp.role')}</Text>
      {OPTIONS.map(({ role, icon }) => (
        <Card key={role} variant={role === value ? 'highlighted' : 'plain'} padding="md">
          <RadioRow
            icon={icon}
            title={t(`auth.signUp.roles.${role}.title`)}
            subtitle={t(`auth.signUp.roles.${role}.subtitle`)}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        </Card>
      ))}
    </Column>
  );
}
