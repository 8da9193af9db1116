import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OptionalText } from '@domain/text/joinText';
import { Icon, type IconName } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import {
  CARD_RADIUS,
  getTint,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  useTheme,
  type ThemeColor,
} from '@/ui/theme';

type Props = {
  icon: IconName;
  color: ThemeColor;
  title: string;
  detail?: OptionalText;
  /** A control at the end of the line. */
  trailing?: ReactNode;
  /** Makes the line a button that shows and hides this content. */
  children?: ReactNode;
};

export function NoticeLine({ icon, color, title, detail, trailing, children }: Props) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  // In the Night theme a red tint alone looks like every other card.
  const borderColor = color === 'danger' ? colors.danger : 'transparent';
  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {!!detail && <Text variant="caption">{detail}</Text>}
      </View>
    </>
  );

  return (
    <View style={[styles.card, { backgroundColor: getTint(colors[color]), borderColor }]}>
      {children ? (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={({ pressed }) => [styles.line, pressed && { opacity: PRESSED_OPACITY }]}
        >
          {content}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color={color} />
        </Pressable>
      ) : (
        <View style={styles.line}>
          {content}
          {trailing}
        </View>
      )}
      {isExpanded && !!children && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderWidth: 1 },
  line: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  texts: { flex: 1, paddingVertical: 8 },
  body: { paddingHorizontal: 12, paddingBottom: 12, gap: 12 },
});
