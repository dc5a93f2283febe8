import { useLocalSearchParams } from 'expo-router';
import { BrokenLink } from '../components/shell/BrokenLink';
import { TripScreen } from '../components/trip/TripScreen';
import { TripLink } from '../lib/trip/trip-link';

export default function TripRoute() {
  const link = TripLink.safeParse(useLocalSearchParams()).data;
  return link ? <TripScreen link={link} /> : <BrokenLink />;
}
