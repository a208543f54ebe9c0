import type { DailyHours } from '../../services/api/generated';
import { Column, Row } from '../primitives/Flex';
import { useIsLargeText } from '../primitives/FontScaleLimit';
import { Text } from '../primitives/Text';
import { useWeeklyHours } from './useWeeklyHours';

export function WeeklyHoursList({ hours }: { hours: DailyHours[] }) {
  const weekdays = useWeeklyHours(hours);
  // With large text every day's hours wrap, so that the days with short names look like the others.
  const hoursStyle = useIsLargeText() ? ({ width: '100%' } as const) : { flexGrow: 1 };
  return (
    <Column gap="sm">
      {weekdays.map(({ weekday, name, isToday, hoursText }) => {
        const textProps = isToday ? ({ variant: 'bodyStrong' } as const) : ({ color: 'textMuted' } as const);
        return (
          <Row key={weekday} justify="space-between" isWrapping accessible style={{ rowGap: 0 }}>
            <Text {...textProps}>{name}</Text>
            <Text {...textProps} align="right" style={hoursStyle}>
              {hoursText}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}
