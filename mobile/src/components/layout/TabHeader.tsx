import type { ReactNode } from 'react';

import { Column } from '../primitives/Flex';
import { Text } from '../primitives/Text';
import { HeaderFrame } from './HeaderFrame';

type TabHeaderProps = {
  title?: string;
  eyebrow?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** `false` when the scrolling content draws the rounded edge. */
  isRounded?: boolean;
  children?: ReactNode;
};

export function TabHeader({ title, eyebrow, leading, trailing, isRounded = true, children }: TabHeaderProps) {
  const titleRow = (
    <>
      {leading}
      {title ? (
        <Column flex={1}>
          {eyebrow ? (
            <Text variant="caption" color="onPrimaryMuted" numberOfLines={1}>
              {eyebrow}
            </Text>
          ) : null}
          <Text role="heading" variant="title" color="onPrimary" numberOfLines={2}>
            {title}
          </Text>
        </Column>
      ) : null}
      {trailing}
    </>
  );
  return (
    <HeaderFrame titleRow={titleRow} isRounded={isRounded}>
      {children}
    </HeaderFrame>
  );
}
