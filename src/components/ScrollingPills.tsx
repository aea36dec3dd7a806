import type { ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';

import { PillGroup } from './PillGroup';

/** A PillGroup on one line that scrolls sideways through the screen gutters. */
export function ScrollingPills<Value extends string>(props: ComponentProps<typeof PillGroup<Value>>) {
  return (
    <View className="-mx-screen-gutter -my-1">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View className="px-screen-gutter py-1">
          <PillGroup {...props} />
        </View>
      </ScrollView>
    </View>
  );
}
