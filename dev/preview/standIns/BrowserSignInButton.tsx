import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Pressable, StyleSheet, Text } from 'react-native';
import { PROVIDER_NAMES, type SignInButtonProps } from '@/services/auth';

const TEXT_COLOR = '#3C4043';

export function BrowserSignInButton({ provider, onPress }: SignInButtonProps) {
  const label = `Sign in with ${PROVIDER_NAMES[provider]}`;
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      <MaterialCommunityIcons name={provider} size={20} color={TEXT_COLOR} />
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 44,
    marginHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderRadius: 4,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
  },
  label: { fontSize: 16, fontWeight: '600', color: TEXT_COLOR },
});
