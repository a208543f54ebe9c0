import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { CoverLayout } from '../../../components/layout/CoverLayout';
import { CoverImage } from '../../../components/partners/CoverImage';
import { useTheme } from '../../../hooks/useTheme';
import { invalidateTags } from '../../../queries/queryClient';
import type { PartnerIdentity } from '../../../services/api/generated';

const COVER_ASPECT_RATIO = 1.85;

type PartnerLayoutProps = {
  /** `undefined` while it loads, which leaves the cover blank. */
  partner?: PartnerIdentity;
  footer: ReactNode;
  children: ReactNode;
};

export function PartnerLayout({ partner, ...layoutProps }: PartnerLayoutProps) {
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <CoverLayout
      title={partner?.name}
      cover={partner && <CoverImage photoUrl={partner.photoUrl} />}
      coverHeight={width / COVER_ASPECT_RATIO}
      isCoverDark={isDark && !partner}
      onRefresh={() => invalidateTags('partners')}
      {...layoutProps}
    />
  );
}
