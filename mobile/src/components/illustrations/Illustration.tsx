import { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { Canvas } from './Canvas';
import * as emptyScenes from './emptyScenes';
import * as orderScenes from './orderScenes';
import * as statusScenes from './statusScenes';

const VIEW_BOX = { width: 220, height: 150 };

export const ILLUSTRATION_ASPECT_RATIO = VIEW_BOX.width / VIEW_BOX.height;

const SCENES = {
  booked: orderScenes.BookedScene,
  pickup: orderScenes.PickupScene,
  weighing: orderScenes.WeighingScene,
  cleaning: orderScenes.CleaningScene,
  return: orderScenes.ReturnScene,
  done: orderScenes.DoneScene,
  cancelled: orderScenes.CancelledScene,
  notifications: emptyScenes.NotificationsScene,
  orders: emptyScenes.OrdersScene,
  address: emptyScenes.AddressScene,
  jobs: emptyScenes.JobsScene,
  wallet: emptyScenes.WalletScene,
  chat: emptyScenes.ChatScene,
  search: emptyScenes.SearchScene,
  queueClear: emptyScenes.QueueClearScene,
  reviews: emptyScenes.ReviewsScene,
  complaints: emptyScenes.ComplaintsScene,
  error: statusScenes.ErrorScene,
  offline: statusScenes.OfflineScene,
  permission: statusScenes.PermissionScene,
  waiting: statusScenes.WaitingScene,
  suspended: statusScenes.SuspendedScene,
  mail: statusScenes.MailScene,
  password: statusScenes.PasswordScene,
};

export type IllustrationName = keyof typeof SCENES;

type IllustrationProps = {
  name: IllustrationName;
  /** `'100%'` fits the illustration inside its parent, which must have a size of its own. */
  width?: number | '100%';
  hasBackdrop?: boolean;
};

export function Illustration({ name, width = VIEW_BOX.width, hasBackdrop = true }: IllustrationProps) {
  const { colors, isDark } = useTheme();
  const Scene = SCENES[name];
  return (
    <Canvas
      width={width}
      height={width === '100%' ? width : width / ILLUSTRATION_ASPECT_RATIO}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      {hasBackdrop && (
        <>
          <Circle cx="110" cy="76" r="68" fill={isDark ? colors.primaryTint : colors.accentTint} />
          <Path d="M8 137h204" stroke={colors.border} strokeWidth="3" />
        </>
      )}
      <Scene />
    </Canvas>
  );
}
