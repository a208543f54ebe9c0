import { useTranslation } from 'react-i18next';

import { Button, Card, Checkbox, Row, SwitchRow } from '../../../components';
import { isAllDay, type Weekday } from '../../../components/partners/useWeeklyHours';
import { spacing } from '../../../constants/theme';
import { TimeField } from './TimeField';

export type TimeRange = { opens: string; closes: string };

const DEFAULT_RANGE: TimeRange = { opens: '08:00', closes: '20:00' };
const ALL_DAY_RANGE: TimeRange = { opens: '00:00', closes: '00:00' };

type DayHoursCardProps = {
  day: Weekday;
  /** `range` is null when the day is closed. */
  onChange: (range: TimeRange | null) => void;
  /** Undefined when every day already has the same hours. */
  onCopy?: (range: TimeRange) => void;
};

export function DayHoursCard({ day: { name, hours, hoursText }, onChange, onCopy }: DayHoursCardProps) {
  const { t } = useTranslation();
  return (
    <Card gap="xs" style={{ paddingVertical: spacing.sm }}>
      <SwitchRow
        title={name}
        subtitle={hoursText}
        value={hours !== undefined}
        onValueChange={(isOpen) => onChange(isOpen ? DEFAULT_RANGE : null)}
      />
      {hours && !isAllDay(hours) && (
        <Row>
          {(['opens', 'closes'] as const).map((boundary) => (
            <TimeField
              key={boundary}
              label={t(`partner.hours.${boundary}`)}
              pickerTitle={t(`partner.hours.${boundary}On`, { day: name })}
              value={hours[boundary]}
              onChange={(time) => onChange({ ...hours, [boundary]: time })}
            />
          ))}
        </Row>
      )}
      {hours && (
        <Row justify="space-between" isWrapping>
          <Checkbox
            label={t('partner.hours.allDayShort')}
            accessibilityLabel={t('partner.hours.allDayOn', { day: name })}
            value={isAllDay(hours)}
            onValueChange={(isOn) => onChange(isOn ? ALL_DAY_RANGE : DEFAULT_RANGE)}
          />
          {onCopy && (
            <Button
              variant="link"
              label={t('partner.hours.copy')}
              accessibilityLabel={t('partner.hours.copyFrom', { day: name })}
              onPress={() => onCopy(hours)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
