import { InstanceView } from '../../components/instances/InstanceView';
import type { AppScreenProps } from '../../navigation/types';

export function InstanceDetailScreen({ route: { params }, navigation }: AppScreenProps<'InstanceDetail'>) {
  return <InstanceView key={params.instanceId} instanceId={params.instanceId} onBack={navigation.goBack} />;
}
