import { SearchField } from '@/components/ui';
import { vehicleStrings } from '@/i18n/vehicles';

export function VehicleSearchField(props: { value: string; onChangeText: (text: string) => void }) {
  return <SearchField {...props} label={vehicleStrings.search} placeholder={vehicleStrings.searchPlaceholder} />;
}
