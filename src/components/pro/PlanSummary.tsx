import {View} from 'react-native';
import AppText from '../shared/AppText';

interface PlanSummaryProps {
  title: string;
  detail: string | undefined;
  titleVariant?: 'heading' | 'bodyStrong';
}

function PlanSummary({
  title,
  detail,
  titleVariant = 'heading',
}: PlanSummaryProps) {
  return (
    <View>
      <AppText variant={titleVariant} align="center">
        {title}
      </AppText>
      <AppText variant="metadata" color="secondary" align="center">
        {detail}
      </AppText>
    </View>
  );
}

export default PlanSummary;
