import { Screen, type ScreenProps } from '@/components/ui';
import { BackHeader, type BackHeaderProps } from './BackHeader';
import { ReadOnlyBanner } from './ReadOnlyBanner';

/** The frame of a signed-in screen that is pushed over the tabs. */
export function StackScreen({ title, trailing, header, ...screenProps }: ScreenProps & BackHeaderProps) {
  return (
    <Screen
      {...screenProps}
      header={
        <>
          <BackHeader title={title} trailing={trailing} />
          <ReadOnlyBanner />
          {header}
        </>
      }
    />
  );
}
