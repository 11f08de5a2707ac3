import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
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
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, onPress, isDestructive }) => (
            <Touchable
              key={label}
              aria-label={label}
              onPress={() => {
                sheetProps.onClose();
                onPress();
              }}
              className="min-h-[52px] flex-row items-center gap-3"
            >
              <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />
              <Typography
                variant="cardTitle"
                color={isDestructive ? 'danger' : 'content'}
                className="flex-1"
              >
                {label}
              </Typography>
            </Touchable>
          ))}
      </View>
    </Sheet>
  );
}
