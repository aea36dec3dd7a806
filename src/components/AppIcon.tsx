// The package root would bundle the font of every icon set.
import Ionicons from '@expo/vector-icons/Ionicons';

import { useAppTheme, type ColorToken } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

function isIconName(name: string): name is IconName {
  return Object.hasOwn(Ionicons.glyphMap, name);
}

/** Maps a workflow definition's `icon` to an outline glyph, with a default for unknown names. */
export function getWorkflowIcon(name: string | null | undefined): IconName {
  return [`${name}-outline`, name ?? ''].find(isIconName) ?? 'document-text-outline';
}

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export function AppIcon({ name, size = 20, color = 'text' }: AppIconProps) {
  const { colors } = useAppTheme();
  return <Ionicons aria-hidden testID={`icon-${name}`} name={name} size={size} color={colors[color]} />;
}
