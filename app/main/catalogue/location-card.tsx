import { useNavigation } from '@react-navigation/native';
import type { Location } from '@warehouse/core/model/catalogue';
import type { ReactNode } from 'react';
import { RecordCard } from '@/components/record-card';
import { Pill } from '@/components/ui/pill';
import { POSITION_PARTS } from './location-form';

/** Opens the location's editor. */
export function LocationCard({ location }: { location: Location }): ReactNode {
  const navigation = useNavigation();
  const position = POSITION_PARTS.filter(({ name }) => location[name] !== null)
    .map(({ name, label }) => `${label} ${location[name]}`)
    .join(' · ');
  return (
    <RecordCard
      icon="location"
      code={location.code}
      detail={position}
      onPress={() => navigation.navigate('LocationEditor', { location })}
    >
      {position === '' && <Pill icon="help-circle" tone="caution" label="No position" />}
      {location.barcode !== '' && <Pill icon="barcode-outline" label={location.barcode} />}
    </RecordCard>
  );
}
