import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, Column, Row, Text, WashingMachine } from '../../components';
import { CurrentPasswordField, IdentifierField } from '../../components/account/AccountFields';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { useSendCode, useSignIn } from '../../queries/auth';
import { showFormErrors } from '../../services/api/errors';
import { BrandLayout } from './BrandLayout';

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 720;

function SignInHero() {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Column gap="sm" align="center" style={styles.hero}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION * fontScale && <WashingMachine width={height / 4} />}
      <Text color="onPrimaryMuted" align="center">
        {t('auth.tagline')}
      </Text>
    </Column>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { identifier: '', password: '' } });
  const isOnline = useIsOnline();
  const signIn = useSignIn();
  const sendCode = useSendCode();
  const onError = (error: unknown) => showFormErrors(error, form);
  const submitForm = form.handleSubmit((body) => signIn.mutate({ body }, { onError }));

  async function requestCode(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('identifier', { shouldFocus: true }))) return;
    sendCode.mutate(form.getValues('identifier'), {
      onSuccess: (sentCode) => navigation.navigate('CodeSignIn', sentCode),
      onError,
    });
  }

  return (
    <BrandLayout hero={<SignInHero />}>
      <Text role="heading" variant="title">
        {t('auth.signIn.title')}
      </Text>
      <IdentifierField control={form.control} name="identifier" onSubmitEditing={() => form.setFocus('password')} />
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        labelAction={{
          label: t('auth.forgotPassword.link'),
          onPress: () => navigation.navigate('ForgotPassword', { identifier: form.getValues('identifier') }),
        }}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('auth.signIn.submit')}
        onPress={submitForm}
        isPending={signIn.isPending}
        isDisabled={!isOnline}
        style={styles.submit}
      />
      <Button
        variant="outline"
        icon="keypad-outline"
        label={t('auth.signIn.sendCode')}
        onPress={requestCode}
        isPending={sendCode.isPending}
        isDisabled={!isOnline}
      />
      <Row gap="xs" justify="center" isWrapping>
        <Text color="textMuted">{t('auth.signIn.newUser')}</Text>
        <Button variant="link" label={t('auth.signUp.title')} onPress={() => navigation.navigate('SignUp')} />
      </Row>
    </BrandLayout>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: spacing.gutter },
  submit: { marginTop: spacing.md },
});
