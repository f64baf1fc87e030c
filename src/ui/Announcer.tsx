import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Notice } from './feedback-state';
import { Text } from './Text';

/** The web's live region. It must be on the page before its words are, or they are not read out. */
export function Announcer({ notice }: { notice: Notice | null }): ReactElement | null {
  if (Platform.OS !== 'web') return null;
  return (
    <View role="status" style={styles.unseen}>
      {notice && <Text key={notice.id}>{notice.message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', top: 0, width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
