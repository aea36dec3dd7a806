import { View } from 'react-native';

import { AppButton, type AppButtonProps } from '../AppButton';

export type CardAction = Pick<AppButtonProps, 'label' | 'variant' | 'onPress'>;

interface CardActionsProps {
  /** Tells screen reader users which card a button belongs to. */
  subject: string;
  actions: CardAction[];
}

export function CardActions({ subject, actions }: CardActionsProps) {
  return (
    <View className="flex-row flex-wrap gap-card-gap">
      {actions.map((action) => (
        <AppButton
          key={action.label}
          {...action}
          accessibilityLabel={`${action.label}, ${subject}`}
          className="grow basis-28"
        />
      ))}
    </View>
  );
}
