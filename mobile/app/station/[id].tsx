import { useLocalSearchParams } from 'expo-router';
import { StationScreen } from '../../components/station/StationScreen';

export default function StationRoute() {
  return <StationScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
