import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  AnimatedAmount,
  Button,
  Card,
  Column,
  Icon,
  IconCircle,
  Logo,
  Row,
  TabHeader,
  Text,
  Touchable,
} from '../../../components';
import { NotificationBell } from '../../../components/notifications/NotificationBell';
import { sizes, spacing } from '../../../constants/theme';
import { useCurrentUser } from '../../../queries/session';
import { useWallet } from '../../../queries/wallet';
import type { AddressResponse } from '../../../services/api/generated';
import { getFirstName } from '../../../utils/getFirstName';
import { joinDetails } from '../../../utils/joinDetails';
import { useAddressAction } from '../partners/useAddressAction';

/** At a font scale of 1. A narrower window needs the icon's space for the amount and the button. */
const MIN_WIDTH_WITH_ICON = 360;

type HomeHeaderProps = { address: AddressResponse | undefined };

function AddressSwitcher({ address }: HomeHeaderProps) {
  const { t } = useTranslation();
  const { name } = useCurrentUser();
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
            {address?.text ?? t('booking.home.chooseAddress')}
          </Text>
          <Icon name="chevron-down" size={16} color="onPrimary" />
        </Row>
      </Column>
    </Touchable>
  );
}

function BalanceCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: wallet } = useWallet();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card variant="elevated" padding="md">
      <Row gap="md" isWrapping>
        {width >= MIN_WIDTH_WITH_ICON * fontScale && <IconCircle name="wallet" />}
        <Column accessible style={styles.balance}>
          <Text variant="caption" color="textMuted">
            {t('booking.home.balance')}
          </Text>
          {wallet ? (
            <AnimatedAmount amount={wallet.balance} variant="heading" />
          ) : (
            <Text variant="heading" color="textMuted">
              –
            </Text>
          )}
        </Column>
        <Button size="small" icon="add" label={t('booking.home.topUp')} onPress={() => navigation.navigate('TopUp')} />
      </Row>
    </Card>
  );
}

export function HomeHeader({ address }: HomeHeaderProps) {
  return (
    <TabHeader
      leading={<AddressSwitcher address={address} />}
      trailing={<NotificationBell />}
      overlap={<BalanceCard />}
    />
  );
}

const styles = StyleSheet.create({
  switcher: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  balance: { flexGrow: 1 },
});
