import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { Text } from './Text';
import { CARD_RADIUS, SCREEN_MARGIN, useTheme } from './theme';

type Props = {
  title?: string;
  footer?: string;
  action?: ButtonAction;
  /** `rows` separates children with hairlines, `padded` insets them, and `plain` has no card. */
  variant?: 'rows' | 'padded' | 'plain';
  children: ReactNode;
};

export function Separator() {
  const { colors } = useTheme();
  return <View style={[styles.separator, { backgroundColor: colors.divider }]} />;
}

function insertSeparators(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Separator />}
      {child}
    </Fragment>
  ));
}

export function Section({ title, footer, action, variant = 'rows', children }: Props) {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.grouped }];
  return (
    <View style={styles.section}>
      {!!title && (
        <View style={styles.header}>
          <Text role="heading" variant="headline" style={styles.title}>
            {title}
          </Text>
          {action && <Button {...action} variant="plain" style={styles.action} />}
        </View>
      )}
      <View style={[variant !== 'plain' && cardStyle, styles[variant]]}>
        {variant === 'rows' ? insertSeparators(children) : children}
      </View>
      {!!footer && (
        <Text variant="caption" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: 4 },
  title: { flexGrow: 1, flexBasis: '50%' },
  action: { marginVertical: -8 },
  footer: { paddingHorizontal: 4 },
  card: { borderRadius: CARD_RADIUS },
  rows: { overflow: 'hidden' },
  padded: { padding: SCREEN_MARGIN, gap: 12 },
  plain: { gap: 12 },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: SCREEN_MARGIN },
});
