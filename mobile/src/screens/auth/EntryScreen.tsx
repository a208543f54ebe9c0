import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useWelcomeStore } from '../../store/welcome';
import { BrandLayout } from './BrandLayout';
import { SignInScreen } from './SignInScreen';
import { WelcomeSlides } from './WelcomeSlides';

/** The welcome on the first launch, and the sign-in form after that. */
export function EntryScreen(props: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { isDismissed, dismissWelcome } = useWelcomeStore();
  if (isDismissed) return <SignInScreen {...props} />;

  function openSignUp(): void {
    props.navigation.navigate('SignUp');
    dismissWelcome();
  }

  return (
    <BrandLayout hero={<WelcomeSlides />}>
      <Button label={t('auth.signUp.title')} onPress={openSignUp} />
      <Button variant="outline" label={t('auth.signIn.submit')} onPress={dismissWelcome} />
    </BrandLayout>
  );
}
