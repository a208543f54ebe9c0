import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { FooterHeightContext } from './FooterHeightContext';
import { HeaderExtensionContext } from './HeaderExtension';

type ScreenProps = {
  header?: ReactNode;
  offlineMessage?: string;
  statusBarStyle?: 'light' | 'dark';
  background?: ColorName;
  children: ReactNode;
};

// Screens below the top of a stack stay mounted, so the dark style applies only while its screen has focus.
function DarkStatusBar() {
  return useIsFocused() ? <StatusBar style="dark" /> : null;
}

export function Screen({
  header,
  offlineMessage,
  statusBarStyle = 'light',
  background = 'background',
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const [isHeaderExtended, setIsHeaderExtended] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const footerHeightState = useMemo(() => ({ footerHeight, setFooterHeight }), [footerHeight]);

  return (
    <View style={{ flex: 1, backgroundColor: colors[background] }}>
      {statusBarStyle === 'dark' ? <DarkStatusBar /> : <StatusBar style="light" />}
      {header && (
        <>
          <View style={{ zIndex: 1 }}>{header}</View>
          {!isHeaderExtended && <OfflineBanner message={offlineMessage} topOverlap={radii.sheet} />}
        </>
      )}
      <HeaderExtensionContext value={setIsHeaderExtended}>
        <FooterHeightContext value={footerHeightState}>{children}</FooterHeightContext>
      </HeaderExtensionContext>
    </View>
  );
}
