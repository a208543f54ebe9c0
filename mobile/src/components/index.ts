export { Button, type ButtonAction } from './buttons/Button';
export { ButtonRow } from './buttons/ButtonRow';
export { IconButton } from './buttons/IconButton';
export { OnlineButtonRow } from './buttons/OnlineButtonRow';
export {
  BadgeSkeleton,
  ButtonsSkeleton,
  ChipRowSkeleton,
  ChipsSkeleton,
  FieldSkeleton,
  FooterSkeleton,
  IconRowSkeleton,
  IconRowsSkeleton,
  KeyValueRowsSkeleton,
  SectionLabelSkeleton,
  StepProgressSkeleton,
  TextSkeleton,
  TitleSkeleton,
} from './data/controlSkeletons';
export { PagedList } from './data/PagedList';
export { QueryView } from './data/QueryView';
export { ChartSkeleton, GroupedRowsSkeleton, StatusSkeleton } from './data/screenSkeletons';
export { CircleSkeleton, Skeleton, SkeletonCard, SkeletonGroup, SkeletonList, SkeletonRow } from './data/Skeleton';
export { AnimatedAmount } from './display/AnimatedAmount';
export { Avatar } from './display/Avatar';
export { Badge } from './display/Badge';
export { BarChart } from './display/BarChart';
export { Card } from './display/Card';
export { CopyRow } from './display/CopyRow';
export { CountBadge } from './display/CountBadge';
export { Countdown } from './display/Countdown';
export { IconCircle } from './display/IconCircle';
export { KeyValueRow } from './display/KeyValueRow';
export { ListRow } from './display/ListRow';
export { SectionHeading, SectionLabel } from './display/Section';
export { Stars, StarsInput } from './display/Stars';
export { StepProgress } from './display/StepProgress';
export { EmptyState } from './feedback/EmptyState';
export { Footnote } from './feedback/Footnote';
export { triggerHaptic } from './feedback/haptics';
export { ErrorNotice, Notice } from './feedback/Notice';
export { OfflineBanner } from './feedback/OfflineBanner';
export { showErrorToast, showInfoToast, showSuccessToast } from './feedback/toast';
export { useAnnouncement } from './feedback/useAnnouncement';
export { Illustration, type IllustrationName } from './illustrations/Illustration';
export { Logo } from './illustrations/Logo';
export { ServiceIllustration, ServiceTile } from './illustrations/ServiceIllustration';
export { SuccessIllustration } from './illustrations/SuccessIllustration';
export { WashingMachine } from './illustrations/WashingMachine';
export { Checkbox } from './inputs/Checkbox';
export { Chip } from './inputs/Chip';
export { ChipGroup, type ChipOption } from './inputs/ChipGroup';
export { FieldError } from './inputs/FieldError';
export { FormMoneyField, FormTextField } from './inputs/FormFields';
export { MoneyField } from './inputs/MoneyField';
export { RadioIndicator, RadioRow } from './inputs/RadioRow';
export { SearchField } from './inputs/SearchField';
export { Stepper } from './inputs/Stepper';
export { HeaderSwitchSkeleton, SwitchRow, SwitchSkeleton } from './inputs/Switch';
export { TextField } from './inputs/TextField';
export { Footer } from './layout/Footer';
export { Screen } from './layout/Screen';
export { ScrollBody } from './layout/ScrollBody';
export { StackHeader } from './layout/StackHeader';
export { TabHeader } from './layout/TabHeader';
export { useBottomInset } from './layout/useBottomInset';
export { useRefreshControl } from './layout/useRefreshControl';
export { Divider } from './primitives/Divider';
export { Column, Row } from './primitives/Flex';
export { Icon, type IconName } from './primitives/Icon';
export { Text } from './primitives/Text';
export { Touchable } from './primitives/Touchable';
export { ConfirmSheet } from './sheets/ConfirmSheet';
export { ReasonSheet } from './sheets/ReasonSheet';
export { Sheet } from './sheets/Sheet';
export { TabBar } from './tabBar/TabBar';
