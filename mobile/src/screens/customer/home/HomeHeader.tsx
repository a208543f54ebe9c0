import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Logo, Row, TabHeader, Text, Touchable } from '../../../components';
import { NotificationBell } from '../../../components/notifications/NotificationBell';
import { sizes, spacing } from '../../../constants/theme';
import { useActiveAddress } from '../../../hooks/useActiveAddress';
import { useCurrentUser } from '../../../queries/session';
import { getFirstName } from '../../../utils/getFirstName';
import { joinDetails } from '../../../utils/joinDetails';
import { useAddressAction } from '../partners/useAddressAction';

function AddressSwitcher() {
  const { t } = useTranslation();
  const { name } = useCurrentUser();
  const { address, query } = useActiveAddress();
  const { label, onPress } = useAddressAction();
  return (
    <Touchable accessibilityHint={label} onPress={onPress} style={styles.switcher}>
      <Logo />
      <Column flex={1}>
        <Text variant="caption" color="onPrimaryMuted" numberOfLines={1}>
          {address
            ? joinDetails(t('booking.home.pickupFrom'), address.label)
            : t('booking.home.greeting', { name: getFirstName(name) })}
        </Text>
        <Row gap="xs">
          <Text variant="strong" color="onPrimary" numberOfLines={1}>
            {address?.text ?? t(query.data ? 'booking.home.chooseAddress' : 'booking.home.pickupAddress')}
          </Text>
          <Icon name="chevron-down" size={16} color="onPrimary" />
        </Row>
      </Column>
    </Touchable>
  );
}

export function HomeHeader() {
  return <TabHeader leading={<AddressSwitcher />} trailing={<NotificationBell />} isRounded={false} />;
}

const styles = StyleSheet.create({
  switcher: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
});
