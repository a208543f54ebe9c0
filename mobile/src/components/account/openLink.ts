import { Linking } from 'react-native';

import { i18n } from '../../locales';
import { showErrorToast } from '../feedback/toast';

export function openLink(url: string, failureMessage: string = i18n.t('account.linkFailed')): void {
  Linking.openURL(url).catch(() => showErrorToast(failureMessage));
}
