import {useFormik} from 'formik';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import * as v from 'valibot';
import {useCardText} from '../../hooks/useCardText';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormatLocale} from '../../hooks/useFormatLocale';
import {
  createCardSchema,
  getChangedFields,
  type CardFormValues,
} from '../../services/collection/cardForm';
import type {CardFields} from '../../services/collection/types';
import type {CatalogCard} from '../../services/generatedApi';
import {formatAmountInput} from '../../utils/money';
import {MAX_QUANTITY} from '../../utils/ownedCardRules';
import {createFormValidator} from '../../utils/validation';
import CardBadges from '../card/CardBadges';
import ActionBar from '../shared/ActionBar';
import AmountField from '../shared/AmountField';
import Banner from '../shared/Banner';
import Button from '../shared/Button';
import ConfirmDialog from '../shared/ConfirmDialog';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import ScreenScroll from '../shared/ScreenScroll';
import Stepper from '../shared/Stepper';
import CardPreview from './CardPreview';
import FolderField from './FolderField';
import GradingFields from './GradingFields';

interface CardFormProps {
  card: CatalogCard;
  /** Read once: a sync must not replace what the user is typing. */
  initialFields: CardFields;
  reservedQty?: number;
  onSave: (fields: CardFields, changes: Partial<CardFields>) => void;
  /** Adds a delete button with a confirmation. */
  onDelete?: () => void;
}

function CardForm({
  card,
  initialFields,
  reservedQty = 0,
  onSave,
  onDelete,
}: CardFormProps) {
  const {t} = useTranslation(['collection', 'card', 'common']);
  const {t: translateCommon} = useTranslation();
  const {getCardName} = useCardText();
  const locale = useFormatLocale();
  const user = useCurrentUser();
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const [{estPrice, ...otherFields}] = useState(initialFields);
  // An estimate keeps the currency in which it was entered.
  const currency = estPrice?.currency ?? user.currency;
  const isReserved = reservedQty > 0;

  const schema = createCardSchema({
    currency,
    reservedQty,
    belowReservedMessage: t('form.belowReserved'),
    t: translateCommon,
  });
  const initialValues: CardFormValues = {
    ...otherFields,
    estPrice: estPrice ? formatAmountInput(estPrice.amount, locale) : '',
  };
  const form = useFormik({
    initialValues,
    validate: createFormValidator(schema),
    onSubmit(values) {
      const fields = v.parse(schema, values);
      allowLeaving();
      onSave(fields, getChangedFields(initialValues, values, fields));
    },
  });
  const {dialogProps, allowLeaving} = useDiscardGuard(form.dirty);
  const {values, errors, setValues, submitCount} = form;

  // The price is the last field, so its error can be below the visible area.
  const scrollRef = useRef<ScrollView>(null);
  const hasPriceError = errors.estPrice !== undefined;
  useEffect(() => {
    if (submitCount > 0 && hasPriceError) {
      scrollRef.current?.scrollToEnd();
    }
  }, [submitCount, hasPriceError]);

  // Stable, since Formik renders the form several times before a save.
  const changeValues = useCallback(
    (changes: Partial<CardFormValues>) =>
      setValues(currentValues => ({...currentValues, ...changes})),
    [setValues],
  );
  const changeFolder = useCallback(
    (folderId: string | null) => changeValues({folderId}),
    [changeValues],
  );

  function handleDelete() {
    setIsDeleteVisible(false);
    allowLeaving();
    onDelete?.();
  }

  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <CardPreview card={card} finish={values.finish} />
        {isReserved ? (
          <>
            <CardBadges {...values} variant="full" />
            <Banner
              icon="lock-outline"
              message={t('form.reserved', {count: reservedQty})}
            />
          </>
        ) : (
          <GradingFields values={values} onChange={changeValues} />
        )}
        <Panel padding="none">
          <ListRow
            title={t('card:fields.quantity')}
            subtitle={errors.quantity}
            hasDivider
            trailing={
              <Stepper
                label={t('card:fields.quantity')}
                value={values.quantity}
                min={Math.max(1, reservedQty)}
                max={MAX_QUANTITY}
                onChange={quantity => changeValues({quantity})}
              />
            }
          />
          <FolderField folderId={values.folderId} onChange={changeFolder} />
        </Panel>
        <AmountField
          label={t('form.estPrice')}
          hint={t('form.estPriceHint')}
          currency={currency}
          value={values.estPrice}
          error={form.touched.estPrice ? errors.estPrice : undefined}
          onChangeText={form.handleChange('estPrice')}
          onBlur={() => form.setFieldTouched('estPrice')}
        />
        {onDelete && (
          <Button
            label={t('form.delete')}
            icon="trash-can-outline"
            variant="destructiveText"
            isDisabled={isReserved}
            onPress={() => setIsDeleteVisible(true)}
          />
        )}
      </ScreenScroll>
      <ActionBar>
        <Button
          label={t('common:actions.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ActionBar>
      <ConfirmDialog {...dialogProps} />
      <ConfirmDialog
        isVisible={isDeleteVisible}
        title={t('form.deleteTitle', {name: getCardName(card)})}
        message={t('form.deleteMessage', {count: otherFields.quantity})}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={handleDelete}
        onCancel={() => setIsDeleteVisible(false)}
      />
    </>
  );
}

export default CardForm;
