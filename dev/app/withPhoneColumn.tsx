import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '@/constants/colors';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';

export const withPhoneColumn = (App: ComponentType) =>
  function PhoneColumn() {
    return (
      <View style={styles.window}>
        <View role="main" style={styles.column}>
          <App />
        </View>
      </View>
    );
  };

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: PALETTES.dark.line },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, overflow: 'hidden' },
});
