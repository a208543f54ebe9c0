import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Column } from '../primitives/Flex';
import { Canvas } from './Canvas';
import { BeddingScene, DryCleanScene, IronOnlyScene, ShoesScene, WashFoldScene, WashIronScene } from './serviceScenes';

const SCENES = {
  wash_fold: WashFoldScene,
  wash_iron: WashIronScene,
  iron_only: IronOnlyScene,
  dry_clean: DryCleanScene,
  bedding: BeddingScene,
  shoes: ShoesScene,
};

type ServiceIllustrationProps = { kind: keyof typeof SCENES; size?: number };

export function ServiceIllustration({ kind, size = 56 }: ServiceIllustrationProps) {
  const Scene = SCENES[kind];
  return (
    <Canvas width={size} height={size} viewBox="0 0 64 64">
      <Scene />
    </Canvas>
  );
}

export function ServiceTile({ kind, size = 48 }: ServiceIllustrationProps) {
  const { colors, isDark } = useTheme();
  const backgroundColor = isDark ? colors.primaryTint : colors.accentTint;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.field, backgroundColor }}
    >
      <ServiceIllustration kind={kind} size={Math.round(size * 0.78)} />
    </Column>
  );
}
