import Button from '../../src/components/shared/Button';
import type {GoogleButtonProps} from '../../src/types/platformServices';

function StandInGoogleButton({isDisabled, onPress}: GoogleButtonProps) {
  return (
    <Button
      variant="secondary"
      label="Continuar con Google"
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}

export default StandInGoogleButton;
