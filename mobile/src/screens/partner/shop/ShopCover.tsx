import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow, Storefront } from '../../../components';
import { RemoteImage } from '../../../components/photos/RemoteImage';
import type { ShopResponse } from '../../../services/api/generated';
import { MediaCard } from './MediaCard';

export function ShopCover({ shop }: { shop: ShopResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MediaCard
      media={shop.photoUrl ? <RemoteImage url={shop.photoUrl} style={StyleSheet.absoluteFill} /> : <Storefront />}
    >
      <ListRow
        title={shop.name}
        titleVariant="heading"
        subtitle={shop.addressText || t('partner.shop.noAddress')}
        trailing={
          <IconButton
            icon="pencil"
            label={t('partner.shop.editProfile')}
            onPress={() => navigation.navigate('ShopProfile')}
          />
        }
      />
    </MediaCard>
  );
}
