import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../components';
import type { JobActionsProps } from './sheetProps';
import { useNextAction } from './useNextAction';

export function JobLinks({ order, onOpenSheet }: JobActionsProps) {
  const { t } = useTranslation();
  const { secondary } = useNextAction(order, () => onOpenSheet('handover'));
  return (
    <Row justify="space-around" isWrapping style={{ rowGap: 0 }}>
      {secondary && <Button variant="link" {...secondary} />}
      <Button variant="link" label={t('courier.problems.title')} onPress={() => onOpenSheet('problems')} />
    </Row>
  );
}
