import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import limits from '../../constants/limits.generated.json';
import { useResendCode, type SentCode } from '../../queries/auth';
import { isEmail } from '../../utils/isEmail';
import { Button } from '../buttons/Button';
import { Countdown } from '../display/Countdown';
import { showSuccessToast } from '../feedback/toast';
import { Column, Row } from '../primitives/Flex';
import { Sheet } from '../sheets/Sheet';
import { CodeField } from './CodeField';
import { FormIntroduction } from './FormIntroduction';
import { SupportContacts } from './SupportContacts';

type CodeEntryProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  sentCode: SentCode;
  /** Called when the last digit is entered. */
  onComplete: () => void;
};

export function CodeEntry<Values extends FieldValues>({ control, name, sentCode, onComplete }: CodeEntryProps<Values>) {
  const { t } = useTranslation();
  const resendCode = useResendCode();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const identifier = sentCode.identifier.trim();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (code: string) => code.length === limits.oneTimeCodeLength || t('auth.code.incomplete') },
  });

  function handleChange(code: string): void {
    onChange(code);
    if (code.length === limits.oneTimeCodeLength) onComplete();
  }

  function handleResent(): void {
    onChange('');
    showSuccessToast(t('auth.code.resent'));
  }

  return (
    <Column gap="lg">
      <FormIntroduction
        illustration="mail"
        title={t('auth.code.heading')}
        message={t(isEmail(identifier) ? 'auth.code.sentToEmail' : 'auth.code.sentForPhone', { identifier })}
      />
      <Column gap="xs">
        <CodeField
          ref={ref}
          label={t('auth.code.label')}
          digitCount={limits.oneTimeCodeLength}
          value={value}
          onChange={handleChange}
          error={fieldState.error?.message}
        />
        <Row justify="space-between" isWrapping>
          <Countdown deadline={(resendCode.data ?? sentCode).resendAt}>
            {(time, secondsLeft) => (
              <Button
                variant="link"
                label={secondsLeft > 0 ? t('auth.code.resendIn', { time }) : t('auth.code.resend')}
                isDisabled={secondsLeft > 0}
                isPending={resendCode.isPending}
                onPress={() => resendCode.mutate(identifier, { onSuccess: handleResent })}
              />
            )}
          </Countdown>
          <Button variant="link" label={t('auth.code.help')} onPress={() => setIsHelpVisible(true)} />
        </Row>
      </Column>
      <Sheet
        isVisible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
        title={t('auth.code.help')}
        message={t(isEmail(identifier) ? 'auth.code.helpForEmail' : 'auth.code.helpForPhone')}
      >
        <SupportContacts />
      </Sheet>
    </Column>
  );
}
