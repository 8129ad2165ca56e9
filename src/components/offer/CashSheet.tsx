import Big from 'big.js';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useFormatLocale} from '../../hooks/useFormatLocale';
import type {Cash, PublicUser} from '../../services/generatedApi';
import {formatAmountInput} from '../../utils/money';
import {createAmountSchema, createFormValidator} from '../../utils/validation';
import AmountField from '../shared/AmountField';
import AppText from '../shared/AppText';
import BottomSheet from '../shared/BottomSheet';
import Button from '../shared/Button';
import FormField from '../shared/FormField';
import SegmentedControl from '../shared/SegmentedControl';

interface CashSheetProps {
  cash: Cash | null;
  partner: PublicUser;
  onChange: (cash: Cash | null) => void;
  onClose: () => void;
}

/** Saving an empty or zero amount removes the cash. */
function CashSheet({cash, partner, onChange, onClose}: CashSheetProps) {
  const {t} = useTranslation(['offer', 'trade']);
  const {t: translateCommon} = useTranslation();
  const user = useCurrentUser();
  const locale = useFormatLocale();
  const currency = cash?.currency ?? user.currency;
  const schema = v.object({
    amount: createAmountSchema(currency, translateCommon),
    payerId: v.string(),
  });

  function saveCash(nextCash: Cash | null) {
    onChange(nextCash);
    onClose();
  }

  const {values, errors, submitCount, setFieldValue, submitForm} = useFormik({
    initialValues: {
      amount: cash ? formatAmountInput(cash.amount, locale) : '',
      payerId: cash?.payerId ?? user.id,
    },
    validate: createFormValidator(schema),
    onSubmit(submittedValues) {
      const {amount, payerId} = v.parse(schema, submittedValues);
      const isPositive = amount !== null && new Big(amount).gt(0);
      saveCash(isPositive ? {amount, currency, payerId} : null);
    },
  });

  const footer = (
    <>
      <Button label={translateCommon('actions.save')} onPress={submitForm} />
      {cash && (
        <Button
          label={t('cash.remove')}
          variant="destructiveText"
          onPress={() => saveCash(null)}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('trade:offer.cash')}
      footer={footer}>
      <AmountField
        label={t('cash.amount')}
        currency={currency}
        autoFocus
        selectTextOnFocus
        value={values.amount}
        error={submitCount > 0 ? errors.amount : undefined}
        onChangeText={text => setFieldValue('amount', text)}
        onSubmitEditing={submitForm}
      />
      <FormField label={t('cash.payer')}>
        <SegmentedControl
          label={t('cash.payer')}
          options={[
            {value: user.id, label: t('cash.userPays')},
            {
              value: partner.id,
              label: t('cash.partnerPays', {name: partner.displayName}),
            },
          ]}
          value={values.payerId}
          onChange={payerId => setFieldValue('payerId', payerId)}
        />
      </FormField>
      <AppText variant="metadata" color="secondary">
        {t('cash.note')}
      </AppText>
    </BottomSheet>
  );
}

export default CashSheet;
