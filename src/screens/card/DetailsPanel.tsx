import React from 'react';
import {useFormState} from 'react-hook-form';
import {View} from 'react-native';
import type {Card} from '../../api/types';
import {FieldRow, Panel, SelectField, SwitchRow} from '../../components';
import {
  CONDITION_LABELS,
  SPORT_LABELS,
  toOptions,
} from '../../utils/cardLabels';
import {isAwaitingReview} from '../review/batchRules';
import type {CardFormValues} from './cardForm';
import {DetailTextField} from './DetailTextField';
import type {DetailEditing} from './useDetailEditing';

const GRADING_COMPANY_LABELS: Record<
  NonNullable<Card['gradingCompany']>,
  string
> = {
  PSA: 'PSA',
  BGS: 'Beckett (BGS)',
  SGC: 'SGC',
  CGC: 'CGC',
};

type DetailsPanelProps = {
  card: Card;
  values: CardFormValues;
  editing: DetailEditing;
};

/** The fields that say which card this is. */
export function DetailsPanel({card, values, editing}: DetailsPanelProps) {
  const {errors} = useFormState<CardFormValues>();
  const conditionReason =
    isAwaitingReview(card) && !editing.isChecked('condition')
      ? card.identificationDetails?.conditionReason ?? undefined
      : undefined;
  const isSportUncertain = editing.isUncertain('sport');
  return (
    <Panel>
      <DetailTextField name="player" label="Player" editing={editing} />
      <DetailTextField name="set" label="Set" editing={editing} />
      <FieldRow hasWideFields>
        <DetailTextField
          name="year"
          label="Year"
          inputMode="numeric"
          editing={editing}
        />
        <DetailTextField
          name="cardNumber"
          label="Card number"
          autoCapitalize="characters"
          editing={editing}
        />
      </FieldRow>
      <DetailTextField
        name="parallel"
        label="Parallel"
        placeholder="Base"
        editing={editing}
      />
      {!values.isGraded && (
        <SelectField
          label="Condition"
          labelNote={conditionReason && 'estimate'}
          helperText={conditionReason}
          options={toOptions(CONDITION_LABELS)}
          value={values.condition}
          onChange={condition => editing.chooseValue('condition', condition)}
        />
      )}
      <FieldRow>
        <SelectField
          label="Sport"
          labelNote={isSportUncertain ? 'check this' : undefined}
          isHighlighted={isSportUncertain}
          helperText={values.sport ? undefined : 'Needed to publish.'}
          options={toOptions(SPORT_LABELS)}
          value={values.sport}
          onChange={sport => editing.chooseValue('sport', sport)}
        />
        <DetailTextField
          name="printRun"
          label="Numbered to"
          placeholder="None"
          prefix={values.printRun ? '/' : undefined}
          inputMode="numeric"
          editing={editing}
        />
      </FieldRow>
      <DetailTextField
        name="team"
        label="Team"
        placeholder="Optional"
        editing={editing}
      />
      <View>
        <SwitchRow
          icon="star-outline"
          label="Rookie card"
          value={values.isRookie}
          onChange={isRookie => editing.chooseValue('isRookie', isRookie)}
        />
        <SwitchRow
          icon="certificate-outline"
          label="Graded"
          value={values.isGraded}
          onChange={isGraded => editing.chooseValue('isGraded', isGraded)}
        />
      </View>
      {values.isGraded && (
        <>
          <FieldRow>
            <SelectField
              label="Graded by"
              error={errors.gradingCompany?.message}
              isHighlighted={editing.isUncertain('gradingCompany')}
              options={toOptions(GRADING_COMPANY_LABELS)}
              value={values.gradingCompany}
              onChange={company =>
                editing.chooseValue('gradingCompany', company)
              }
            />
            <DetailTextField
              name="gradeValue"
              label="Grade"
              inputMode="decimal"
              editing={editing}
            />
          </FieldRow>
          <DetailTextField
            name="certNumber"
            label="Certification number"
            placeholder="Optional"
            autoCapitalize="characters"
            editing={editing}
          />
        </>
      )}
    </Panel>
  );
}
