import { View } from 'react-native';

import { Column, Row, Text } from '../../../components';
import { InlineIcon } from '../../../components/primitives/InlineIcon';
import { radii, spacing } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';
import type { Leg } from '../../../services/api/generated';

type Stop = { name: string; details: string };

/** Returns the origin and the destination of `leg`. */
export function sortStops<Value>(leg: Leg, customer: Value, shop: Value): [Value, Value] {
  return leg === 'pickup' ? [customer, shop] : [shop, customer];
}

function StopText({ name, details }: Stop) {
  return (
    <>
      <Text variant="bodyStrong" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {details}
      </Text>
    </>
  );
}

export function RouteStops({ origin, destination }: { origin: Stop; destination: Stop }) {
  const styles = useStyles();
  return (
    <Column>
      <Row gap="md" align="stretch">
        <Column align="center">
          <InlineIcon name="radio-button-on" color="link" textVariant="body" />
          <View style={styles.connector} />
        </Column>
        <Column flex={1} style={styles.originText}>
          <StopText {...origin} />
        </Column>
      </Row>
      <Row gap="md" align="flex-start">
        <InlineIcon name="location" color="accentStrong" textVariant="body" />
        <Column flex={1}>
          <StopText {...destination} />
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, borderRadius: radii.full, backgroundColor: colors.border },
  originText: { paddingBottom: spacing.md },
}));
