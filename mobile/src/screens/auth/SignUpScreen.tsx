import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components';
import { CodeEntry } from '../../components/account/CodeEntry';
import { IdentifierField, NameField, NewPasswordField } from '../../components/account/AccountFields';
import { FormScreen } from '../../components/account/FormScreen';
import { LegalLinks } from '../../components/account/LegalLinks';
import { useIsLargeText } from '../../components/primitives/FontScaleLimit';
import { spacing } from '../../constants/theme';
import { isEmail } from '../../utils/isEmail';
import { RoleField } from './RoleField';
import { useSignUpForm } from './useSignUpForm';

export function SignUpScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { form, sentCode, scrollRef, saveFieldOffset, submitForm, isPending } = useSignUpForm();
  const { control } = form;
  const [role, identifier] = useWatch({ control, name: ['role', 'identifier'] });
  const needsCode = isEmail(identifier) && !sentCode;

  return (
    <FormScreen
      title={t('auth.signUp.title')}
      submitLabel={t(needsCode ? 'common.continue' : 'auth.signUp.submit')}
      onSubmit={submitForm}
      isPending={isPending}
      scrollRef={scrollRef}
    >
      {sentCode ? (
        <CodeEntry control={control} name="oneTimeCode" sentCode={sentCode} onComplete={submitForm} />
      ) : (
        <>
          <RoleField value={role} onChange={(value) => form.setValue('role', value)} />
          <View onLayout={(event) => saveFieldOffset('name', event)}>
            <NameField control={control} name="name" onSubmitEditing={() => form.setFocus('identifier')} />
          </View>
          <View onLayout={(event) => saveFieldOffset('identifier', event)}>
            <IdentifierField control={control} name="identifier" onSubmitEditing={() => form.setFocus('password')} />
          </View>
          <View onLayout={(event) => saveFieldOffset('password', event)}>
            <NewPasswordField
              control={control}
              name="password"
              label={t('auth.password')}
              isOptional={needsCode}
              onSubmitEditing={submitForm}
            />
          </View>
          {role !== 'customer' && <Notice message={t('auth.signUp.reviewNotice')} />}
          <View style={!isLargeText && styles.legalLinks}>
            <LegalLinks />
          </View>
        </>
      )}
    </FormScreen>
  );
}

// Cancels the form's gap, which the height of the links' touch targets already provides.
const styles = StyleSheet.create({ legalLinks: { marginTop: -spacing.lg } });
