import {useTranslation} from 'react-i18next';
import {useCountdown} from '../../hooks/useCountdown';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useSignInCodeRequest} from '../../hooks/useSignInCodeRequest';
import {useToast} from '../../hooks/useToast';
import Button from '../shared/Button';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

function ResendCodeButton({email, onResent}: ResendCodeButtonProps) {
  const {t} = useTranslation('auth');
  const {showToast} = useToast();
  const getErrorMessage = useErrorMessage();
  const requestCode = useSignInCodeRequest();
  const {remainingSeconds, restart} = useCountdown(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  async function resendCode() {
    const {error} = await requestCode(email);
    if (error !== undefined) {
      showToast({message: getErrorMessage(error), tone: 'error'});
      return;
    }
    restart();
    onResent();
    showToast({message: t('code.resent'), tone: 'success'});
  }

  return (
    <Button
      variant="text"
      label={
        isWaiting
          ? t('code.resendIn', {seconds: remainingSeconds})
          : t('code.resend')
      }
      isDisabled={isWaiting}
      onPress={resendCode}
    />
  );
}

export default ResendCodeButton;
