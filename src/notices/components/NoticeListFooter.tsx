import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme/metrics';
import { useOpenWebPage } from '@/ui/hooks/useOpenWebPage';
import { COAST_GUARD_NOTICES_URL } from '../noticeLinks';

export function NoticeListFooter() {
  const openWebPage = useOpenWebPage();
  return (
    <View style={styles.footer}>
      <Text variant="caption" align="center">
        Saltmark doesn’t receive every sector’s broadcasts or every report of a faulty buoy. Keep a
        listening watch on VHF 16.
      </Text>
      <Button
        variant="plain"
        label="Coast Guard Website"
        onPress={() => openWebPage(COAST_GUARD_NOTICES_URL)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SCREEN_MARGIN, alignItems: 'center' },
});
