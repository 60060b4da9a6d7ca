import { Stack } from 'expo-router';
import { SheetHost } from '@/components/ui';
import { useStackOptions } from '@/hooks/useStackOptions';

export function AuthLayout() {
  const screenOptions = useStackOptions();
  return (
    <SheetHost>
      <Stack screenOptions={screenOptions} />
    </SheetHost>
  );
}
