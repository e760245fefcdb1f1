export { Button } from './basics/Button';
export { CountBadge } from './basics/CountBadge';
export { DetailLine } from './basics/DetailLine';
export { Icon } from './basics/Icon';
export { IconButton } from './basics/IconButton';
export { IconDisc } from './basics/IconDisc';
export { Meta } from './basics/Meta';
export { Note } from './basics/Note';
export { Pill } from './basics/Pill';
export { RefreshButton } from './basics/RefreshButton';
export { Tappable } from './basics/Tappable';
export { Text } from './basics/Text';
export type { Action, Option } from './basics/types';

export { Card } from './cards/Card';
export { Fact } from './cards/Fact';
export { IconTile, TileRow } from './cards/IconTile';
export { InviteCard } from './cards/InviteCard';
export { MenuRow } from './cards/MenuRow';
export { RowCard } from './cards/RowCard';
export { RowGroup } from './cards/RowGroup';

export { CheckRow } from './choices/CheckRow';
export { Chip } from './choices/Chip';
export { ChipGroup } from './choices/ChipGroup';
export { ChipRow } from './choices/ChipRow';
export { LanguageChoice } from './choices/LanguageChoice';
export { Tabs } from './choices/Tabs';
export { useCropOptions } from './choices/useCropOptions';

export { CheckField } from './fields/CheckField';
export { ChipsField } from './fields/ChipsField';
export { Composer } from './fields/Composer';
export { CropField } from './fields/CropField';
export { DateField } from './fields/DateField';
export { FaultLine } from './fields/FaultLine';
export { FieldFrame } from './fields/FieldFrame';
export { InputField } from './fields/InputField';
export { MoneyField, DecimalField } from './fields/NumberFields';
export { PlaceField, ProvinceField } from './fields/PlaceFields';
export { SelectField } from './fields/SelectField';
export { TextBox } from './fields/TextBox';
export type { FieldProps } from './fields/types';
export { useChosenField } from './fields/useChosenField';

export { CodeBoxes } from './inputs/CodeBoxes';
export { SearchBar } from './inputs/SearchBar';

export { BelowFold } from './layout/BelowFold';
export { Divider } from './layout/Divider';
export { FixedPage } from './layout/FixedPage';
export { Column, Row } from './layout/Flex';
export { Header } from './layout/Header';
export { Page } from './layout/Page';
export { SectionTitle } from './layout/SectionTitle';
export { useBottomEdge } from './layout/useBottomEdge';

export { AuthorLine } from './media/AuthorLine';
export { Avatar } from './media/Avatar';
export { RemotePhoto } from './media/RemotePhoto';

export type { ConfirmRequest } from './overlays/ConfirmDialog';
export { useConfirm, ConfirmProvider } from './overlays/ConfirmProvider';
export { OptionSheet } from './overlays/OptionSheet';
export type { SheetOption } from './overlays/OptionSheet';
export { Sheet } from './overlays/Sheet';
export { showToast, ToastHost } from './overlays/ToastHost';

export { PlaceSheet } from './places/PlaceSheet';
export { ProvinceFilter } from './places/ProvinceFilter';
export { useRegionOptions, RegionSelect } from './places/RegionSelect';

export { BarMeter } from './progress/BarMeter';
export { BusyRing } from './progress/BusyRing';
export { RingMeter } from './progress/RingMeter';
export { StepBar } from './progress/StepBar';
export { Timeline } from './progress/Timeline';
export type { TimelineEntry } from './progress/Timeline';

export { Failed } from './states/Failed';
export { Guidance } from './states/Guidance';
export { Loaded } from './states/Loaded';
export { NextPage } from './states/NextPage';
export { NoRows } from './states/NoRows';
export { PagedList } from './states/PagedList';
export { SavedCopyBanner } from './states/SavedCopyBanner';
export { IN_HAND, wholeList } from './states/wholeList';
export { WayOut } from './states/WayOut';
