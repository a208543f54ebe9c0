import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Column, Illustration, Row, Text } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';

const SLIDES = ['pickup', 'weighing', 'done'] as const;

export function WelcomeSlides() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);
  return (
    <Column gap="lg">
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map((name) => (
          <Column key={name} gap="sm" align="center" style={[styles.slide, { width }]}>
            <Illustration name={name} width={Math.min(width * 0.85, height * 0.4)} hasBackdrop={false} />
            <Text role="heading" variant="title" color="onPrimary" align="center">
              {t(`auth.welcome.slides.${name}.title`)}
            </Text>
            <Text color="onPrimaryMuted" align="center">
              {t(`auth.welcome.slides.${name}.message`)}
            </Text>
          </Column>
        ))}
      </ScrollView>
      <Row justify="center" aria-hidden>
        {SLIDES.map((name, index) => (
          <View key={name} style={[styles.dot, index === currentIndex && styles.currentDot]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slide: { paddingHorizontal: spacing.xl },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.primarySoft },
  currentDot: { width: spacing.xl, backgroundColor: colors.accent },
}));
