import {BILLING_ANSWERS} from '../../standIns/billing';
import {updateDeviceState} from '../deviceState';
import PanelSection from './PanelSection';
import {useDeviceState} from './useDeviceState';

const BillingSection = () => {
  const {billingAnswer} = useDeviceState();

  return (
    <PanelSection title="Billing">
      <label className="row">
        Store's answer
        <select
          value={billingAnswer}
          onChange={event =>
            updateDeviceState({
              billingAnswer: BILLING_ANSWERS[event.target.selectedIndex],
            })
          }>
          {BILLING_ANSWERS.map(answer => (
            <option key={answer}>{answer}</option>
          ))}
        </select>
      </label>
    </PanelSection>
  );
};

export default BillingSection;
