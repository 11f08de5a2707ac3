import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** A badge or icon that replaces the chevron. Controls go in `actions`. */
  trailing?: ReactNode;
  /** Controls beside the pressable area. */
  actions?: ReactNode;
  onPress?: () => unknown;
  isSelected?: boolean;
  /** A further line under the subtitle. */
  children?: ReactNode;
};

/** A card with an icon, two lines of text and an optional action. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  onPress,
  isSelected,
  children,
}: Props) {
  const contentClasses = 'min-h-[56px] flex-1 flex-row items-center gap-3 p-3';
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} />)}
      {/* A wide badge wraps under the text instead of squeezing it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="grow basis-1/2">
          <Typography variant="cardTitle">{title}</Typography>
          {subtitle ? <Typography variant="metadata">{subtitle}</Typography> : null}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && !actions && (
        <Icon name="chevron-forward" size={18} color="secondary" />
      )}
    </>
  );
  return (
    <View
      className={`flex-row items-center rounded-card border ${isSelected ? 'border-accent bg-tint' : 'border-border bg-card'}`}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} className={`rounded-card ${contentClasses}`}>
          {content}
        </Touchable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
      {actions ? <View className="flex-row items-center pr-2">{actions}</View> : null}
    </View>
  );
}
