import type { ComponentProps } from 'react';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE } from '@/ui/theme';

/** Text over the map, where it cannot scroll. */
export function PanelText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE} {...props} />;
}
