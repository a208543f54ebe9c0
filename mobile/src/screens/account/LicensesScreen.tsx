import { useTranslation } from 'react-i18next';

import { Card, ListRow, Screen, ScrollBody, StackHeader, Text } from '../../components';
import { openLink } from '../../components/account/openLink';
import licenseByName from '../../constants/licenses.generated.json';

export function LicensesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('account.settings.licenses')} />}>
      <ScrollBody>
        <Text color="textMuted">{t('account.settings.licensesMessage')}</Text>
        <Card isDivided>
          {Object.entries(licenseByName).map(([name, license]) => (
            <ListRow
              key={name}
              title={name}
              subtitle={license}
              onPress={() => openLink(`https://www.npmjs.com/package/${name}`)}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
