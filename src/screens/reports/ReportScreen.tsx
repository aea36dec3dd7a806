import { ReportView } from '../../components/reports/ReportView';
import type { AppScreenProps } from '../../navigation/types';

export function ReportScreen({ route: { params }, navigation }: AppScreenProps<'Report'>) {
  return <ReportView key={params.reportId} reportId={params.reportId} onBack={navigation.goBack} />;
}
