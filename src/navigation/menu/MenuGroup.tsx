import { CommonActions, DrawerActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuRow, RowGroup } from '@/components/ui';
import { useAppNavigation, usePassesGate } from '@/features/shell';

import { SCREENS } from '../features';

import type { MenuSection } from '@/types/routes';
import type { ReactElement } from 'react';

type Props = { section: MenuSection; title?: string };

/** The screens of one section that the viewer may open. */
export function MenuGroup({ section, title }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const passes = usePassesGate();

  function open(name: string): void {
    navigation.dispatch(CommonActions.navigate(name));
    navigation.dispatch(DrawerActions.closeDrawer());
  }

  const rows = SCREENS.flatMap(({ name, menu, gate }) =>
    menu?.section === section && passes(gate) ? (
      <MenuRow
        key={name}
        icon={menu.icon}
        label={t(menu.label)}
        onPress={() => open(name)}
      />
    ) : (
      []
    ),
  );
  return rows.length > 0 ? <RowGroup title={title}>{rows}</RowGroup> : null;
}
