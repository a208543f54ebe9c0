import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ListRow, Row, Text } from '../../../components';
import type { ShopResponse } from '../../../services/api/generated';

const STEPS = [
  { key: 'hasLocation', icon: 'location', route: 'ShopLocation' },
  { key: 'hasHours', icon: 'time', route: 'ShopHours' },
  { key: 'hasService', icon: 'pricetags', route: 'ShopService' },
  { key: 'hasPhoto', icon: 'camera', route: 'ShopProfile' },
] as const;

export function SetupChecklist({ checklist }: Pick<ShopResponse, 'checklist'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneCount = STEPS.filter(({ key }) => checklist[key]).length;

  function describeStep(key: keyof typeof checklist): string | undefined {
    if (checklist[key]) return t('common.done');
    return key === 'hasPhoto' ? t('common.optional') : undefined;
  }

  return (
    <Card variant="elevated">
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="heading">
          {t('partner.setup.title')}
        </Text>
        <Badge
          tone={checklist.isComplete ? 'success' : 'warning'}
          label={t('partner.setup.progress', { doneCount, stepCount: STEPS.length })}
        />
      </Row>
      <Text color="textMuted">{t(checklist.isComplete ? 'partner.setup.complete' : 'partner.setup.incomplete')}</Text>
      {STEPS.map(({ key, icon, route }) => (
        <ListRow
          key={key}
          icon={checklist[key] ? 'checkmark' : icon}
          tone={checklist[key] ? 'success' : 'warning'}
          title={t(`partner.setup.${key}`)}
          subtitle={describeStep(key)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Card>
  );
}
