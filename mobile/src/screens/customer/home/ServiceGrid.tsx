import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Row, SectionHeading, ServiceIllustration, Text } from '../../../components';
import { useFontScale } from '../../../components/primitives/FontScaleLimit';
import { SERVICE_KINDS } from '../../../constants/serviceKinds';

/** At a font scale of 1. Larger text reduces the number of columns. */
const MIN_TILE_WIDTH = 80;

export function ServiceGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  return (
    <>
      <SectionHeading title={t('booking.home.services')} />
      <Row align="stretch" isWrapping>
        {SERVICE_KINDS.map((serviceKind) => (
          <Card
            key={serviceKind}
            gap="none"
            padding="sm"
            onPress={() => navigation.navigate('ComparePartners', { serviceKind })}
            style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
          >
            <ServiceIllustration kind={serviceKind} />
            <Text variant="captionStrong" align="center">
              {t(`common.services.${serviceKind}`)}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '30%', flexGrow: 1, alignItems: 'center' } });
