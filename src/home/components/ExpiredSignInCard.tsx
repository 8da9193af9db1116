import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '@/store/sync/useSyncStatus';
import { FloatingCard } from '@/ui/Floating';
import { Row } from '@/ui/Row';

/** With an expired sign-in every conditions request fails, and Try Again cannot help. */
export function ExpiredSignInCard() {
  if (useSyncStatus().failure !== 'signInExpired') return null;
  return (
    <FloatingCard style={styles.card}>
      <Row
        icon="account-alert"
        iconColor="warning"
        title="Sign-in expired"
        subtitle="Conditions can’t update until you sign in again."
        hasChevron
        onPress={() => router.navigate('/settings/sync')}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
});
