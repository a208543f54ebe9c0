import { useTranslation } from 'react-i18next';

import type { ApplicationStep, ApplicationStepKind } from '../../services/api/generated';
import { Card } from '../display/Card';
import { ListRow } from '../display/ListRow';
import type { IconName } from '../primitives/Icon';

const ICON_BY_KIND: Record<ApplicationStepKind, IconName> = {
  phone: 'call',
  vehicle_plate: 'bicycle',
  profile_photo: 'camera',
  shop_location: 'location',
  shop_hours: 'time',
  shop_services: 'pricetags',
};

type ApplicationStepsProps = { steps: ApplicationStep[]; onPress?: (kind: ApplicationStepKind) => void };

export function ApplicationSteps({ steps, onPress }: ApplicationStepsProps) {
  const { t } = useTranslation();
  return (
    <Card isDivided>
      {steps.map(({ kind, isDone }) => (
        <ListRow
          key={kind}
          icon={isDone ? 'checkmark' : ICON_BY_KIND[kind]}
          tone={isDone ? 'success' : 'warning'}
          title={t(`account.application.steps.${kind}`)}
          subtitle={t(isDone ? 'account.application.stepDone' : 'account.application.stepMissing')}
          onPress={onPress && (() => onPress(kind))}
        />
      ))}
    </Card>
  );
}
