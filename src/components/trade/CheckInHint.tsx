import AppText from '../shared/AppText';

interface CheckInHintProps {
  text: string;
}

function CheckInHint({text}: CheckInHintProps) {
  return (
    <AppText variant="metadata" color="secondary" align="center">
      {text}
    </AppText>
  );
}

export default CheckInHint;
