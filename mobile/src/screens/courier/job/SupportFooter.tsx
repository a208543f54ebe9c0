import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Footer } from '../../../components';

export function SupportFooter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Footer>
      <Button label={t('common.contactSupport')} onPress={() => navigation.navigate('Help')} />
    </Footer>
  );
}
