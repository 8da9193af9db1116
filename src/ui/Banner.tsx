import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';
import { CARD_RADIUS, getTint, useTheme } from './theme';

const SEVERITIES = {
  info: { color: 'action', icon: 'information' },
  warning: { color: 'warning', icon: 'alert' },
  error: { color: 'danger', icon: 'alert-octagon' },
} as const;

type Props = {
  severity?: keyof typeof SEVERITIES;
  title?: string;
  message: string;
  action?: ButtonAction;
};

export function Banner({ severity = 'info', title, message, action }: Props) {
  const { colors } = useTheme();
  const { color, icon } = SEVERITIES[severity];
  useAnnouncement(severity === 'error' ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[color]) }]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        <View accessible role={severity === 'info' ? undefined : 'alert'} style={styles.texts}>
          {!!title && <Text variant="rowTitle">{title}</Text>}
          <Text variant="caption" color="text">
            {message}
          </Text>
        </View>
        {action && <Button {...action} variant="plain" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: CARD_RADIUS },
  content: { flex: 1, justifyContent: 'center' },
  texts: { gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -8, marginBottom: -10 },
});
