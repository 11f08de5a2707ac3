import { View } from 'react-native';

import { useFirstCall } from '@/hooks/useFirstCall';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export type MenuAction = {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  isDestructive?: boolean;
};

type Props = Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> & {
  /** False entries are skipped, for actions that depend on a condition. */
  actions: (MenuAction | false)[];
};

export function MenuSheet({ actions, ...sheetProps }: Props) {
  return (
    <Sheet {...sheetProps}>
      <MenuActions actions={actions} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

function MenuActions({ actions, onClose }: Pick<Props, 'actions' | 'onClose'>) {
  const runAction = useFirstCall((action: MenuAction) => {
    onClose();
    action.onPress();
  });
  return (
    <View>
      {actions
        .filter((action) => action !== false)
        .map((action) => (
          <MenuRow key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
    </View>
  );
}

function MenuRow({ label, icon, onPress, isDestructive }: MenuAction) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 rounded-card py-1"
    >
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />
      <Typography
        variant="cardTitle"
        color={isDestructive ? 'danger' : 'content'}
        className="flex-1"
      >
        {label}
      </Typography>
    </Touchable>
  );
}
