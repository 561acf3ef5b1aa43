export { BallMark } from './artwork/BallMark';
export { Logo } from './artwork/Logo';
export { SurfaceCover } from './artwork/SurfaceCover';
export { Button } from './controls/Button';
export { Chip, ChipRow } from './controls/Chip';
export { ContentTabs } from './controls/ContentTabs';
export { DayStrip } from './controls/DayStrip';
export { IconButton } from './controls/IconButton';
export { SegmentedControl } from './controls/SegmentedControl';
export { SlotGrid } from './controls/SlotGrid';
export { TextLink } from './controls/TextLink';
export { Touchable } from './controls/Touchable';
export { Avatar } from './display/Avatar';
export { Badge, LiveBadge } from './display/Badge';
export { Countdown } from './display/Countdown';
export { DetailRow } from './display/DetailRow';
export { Icon } from './display/Icon';
export { IconTile } from './display/IconTile';
export { Notice } from './display/Notice';
export { ProgressBar } from './display/ProgressBar';
export { QrCode } from './display/QrCode';
export { StatStrip } from './display/StatStrip';
export { MAX_FONT_SCALE, Text } from './display/Text';
export { ChipGroup } from './forms/ChipGroup';
export { DateField, TimeField } from './forms/DateTimeFields';
export {
  FormChipGroup,
  FormDateField,
  FormMoneyField,
  FormSelectField,
  FormStepper,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
} from './forms/FormFields';
export { PickerField } from './forms/PickerField';
export { SearchField } from './forms/SearchField';
export { SelectField } from './forms/SelectField';
export { Stepper } from './forms/Stepper';
export { SwitchRow } from './forms/SwitchRow';
export { TextField } from './forms/TextField';
export { useUnsavedChangesGuard } from './forms/useUnsavedChangesGuard';
export { Card } from './layout/Card';
export { Divider } from './layout/Divider';
export { ListGroup } from './layout/ListGroup';
export { ListRow } from './layout/ListRow';
export { SectionHeader } from './layout/SectionHeader';
export { Row, Stack } from './layout/Stack';
export { ActionSheet } from './overlays/ActionSheet';
export { BottomSheet } from './overlays/BottomSheet';
export { useConfirm, useToast } from './overlays/OverlayContext';
export { OverlayProvider } from './overlays/OverlayProvider';
export { useContentBottomInset } from './screens/ContentInsetContext';
export { EmptyState } from './screens/EmptyState';
export { ErrorBoundary } from './screens/ErrorBoundary';
export { HeroScreen } from './screens/HeroScreen';
export { OfflineBanner } from './screens/OfflineBanner';
export { PagedList } from './screens/PagedList';
export { PriceBar } from './screens/PriceBar';
export { QueryState } from './screens/QueryState';
export { Screen } from './screens/Screen';
export { ScrollContent } from './screens/ScrollContent';
export { Skeleton, SkeletonList } from './screens/Skeleton';
export { TabBar } from './screens/TabBar';
