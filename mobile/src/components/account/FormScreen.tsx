import type { ComponentRef, ReactNode, Ref } from 'react';

import { Button } from '../buttons/Button';
import { Footer } from '../layout/Footer';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { StackHeader } from '../layout/StackHeader';
import { Column } from '../primitives/Flex';

type FormScreenProps = {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  isPending: boolean;
  disabledReason?: string;
  scrollRef?: Ref<ComponentRef<typeof ScrollBody>>;
  children: ReactNode;
};

export function FormScreen({ title, submitLabel, onSubmit, scrollRef, children, ...buttonProps }: FormScreenProps) {
  return (
    <Screen background="formBackground" header={<StackHeader title={title} />}>
      <ScrollBody ref={scrollRef}>
        <Column gap="lg">{children}</Column>
      </ScrollBody>
      <Footer>
        <Button label={submitLabel} onPress={onSubmit} requiresConnection {...buttonProps} />
      </Footer>
    </Screen>
  );
}
