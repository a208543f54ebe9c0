import type { DailyHours } from '../../services/api/generated';
import { Column, Row } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { useWeeklyHours } from './useWeeklyHours';

export function WeeklyHoursList({ hours }: { hours: DailyHours[] }) {
  const weekdays = useWeeklyHours(hours);
  return (
    <Column gap="sm">
      {weekdays.map(({ weekday, name, isToday, hoursText }) => {
        const textProps = isToday ? ({ variant: 'bodyStrong' } as const) : ({ color: 'textMuted' } as const);
        return (
          <Row key={weekday} justify="space-between" isWrapping accessible>
            <Text {...textProps}>{name}</Text>
            <Text {...textProps} align="right" style={{ flexGrow: 1 }}>
              {hoursText}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}
