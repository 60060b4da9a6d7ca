import { ScrollView, StyleSheet } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import { commonStrings } from '@/i18n/common';
import { shellStrings } from '@/i18n/shell';
import { UnsupportedFormatError } from '@/services/storage/layout';

/** Uses no provider, since any of them may be what failed. */
export function CrashScreen({ error, retry }: { error: unknown; retry: () => unknown }) {
  const needsUpdate = error instanceof UnsupportedFormatError;
  return (
    <ScrollView style={{ backgroundColor: useTheme().background }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="warning"
        tone="warning"
        title={needsUpdate ? shellStrings.updateTitle : shellStrings.crashTitle}
        message={needsUpdate ? shellStrings.updateMessage : shellStrings.crashMessage}
      >
        <Button label={commonStrings.retry} onPress={retry} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
