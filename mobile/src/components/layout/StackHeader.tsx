import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { HeaderFrame } from './HeaderFrame';

type StackHeaderProps = {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  children?: ReactNode;
};

export function StackHeader({ title, subtitle, trailing, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const titleRow = (
    <>
      <IconButton variant="header" icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      <Column flex={1}>
        <Text role="heading" variant="heading" color="onPrimary" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onPrimaryMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  return (
    <HeaderFrame titleRow={titleRow} isRounded={Boolean(children)}>
      {children}
    </HeaderFrame>
  );
}
