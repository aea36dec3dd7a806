import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

const CARD_CLASS = 'rounded-card border bg-surface';

interface SurfaceCardProps extends PropsWithChildren {
  className?: string;
}

export function SurfaceCard({ className = '', children }: SurfaceCardProps) {
  return <View className={`${CARD_CLASS} border-border p-card-padding ${className}`}>{children}</View>;
}

interface PressableCardProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  /** Outlines the card whose detail is open beside the list. */
  isSelected?: boolean;
}

export function PressableCard({ isSelected, className = '', ...props }: PressableCardProps) {
  const borderClass = isSelected ? 'border-2 border-primary p-[15px]' : 'border-border p-4';
  return (
    <Pressable
      role="button"
      {...props}
      className={`${CARD_CLASS} active:bg-surface-muted ${borderClass} ${className}`}
    />
  );
}

export function RowDivider({ className = '' }: { className?: string }) {
  return <View className={`h-px bg-border ${className}`} />;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ className = '', children }: SurfaceCardProps) {
  return (
    <View className={`${CARD_CLASS} overflow-hidden border-border ${className}`}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <RowDivider className="mx-card-padding" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
