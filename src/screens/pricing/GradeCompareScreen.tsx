import React from 'react';
import {StyleSheet} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import type {GradeComparison} from '../../api/generated';
import {api} from '../../api/tags';
import {
  FieldRow,
  LoadError,
  MoneyField,
  Notice,
  Panel,
  Screen,
  SectionLabel,
  Text,
} from '../../components';
import {useCard} from '../../hooks/useCards';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCurrentUser} from '../../hooks/useSession';
import type {RootScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {CardHeading} from './CardHeading';
import {GradeOutcomePanel} from './GradeOutcomePanel';
import {describeVerdict} from './gradingVerdicts';
import {ComparisonSkeleton} from './skeletons';
import {SourceUnavailableNotice} from './SourceUnavailableNotice';
import {useGradingCosts} from './useGradingCosts';

const GRADES = ['raw', 'g9', 'g10'] as const;

export function GradeCompareScreen({
  navigation,
  route,
}: RootScreenProps<'GradeCompare'>) {
  const {cardId} = route.params;
  const {card} = useCard(cardId);
  const isOnline = useIsOnline();
  const {costs, getFieldProps} = useGradingCosts(useCurrentUser());
  // `data` keeps the previous costs' result in place while the next one loads.
  const {data, currentData, error, refetch} = api.useGetGradeComparisonQuery({
    cardId,
    ...costs,
  });
  const comparison = currentData ?? data;

  if (!comparison) {
    return (
      <Screen title="Grade compare">
        {error ? (
          <LoadError
            title="Couldn’t load sold prices"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <>
            {card && <CardHeading card={card} />}
            <ComparisonSkeleton />
          </>
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Grade compare">
      {card && <CardHeading card={card} />}
      <Comparison
        comparison={comparison}
        onRetry={refetch}
        onAddSales={() => navigation.navigate('AddSales', {cardId})}
      />
      <SectionLabel>Your costs</SectionLabel>
      <Panel>
        <FieldRow>
          <MoneyField
            label="Grading fee"
            disabled={!isOnline}
            {...getFieldProps('gradingFeeCents')}
          />
          <MoneyField
            label="Shipping"
            disabled={!isOnline}
            {...getFieldProps('gradingShippingCents')}
          />
        </FieldRow>
        {!isOnline && (
          <Text variant="caption" color="textSecondary">
            Go online to change your costs.
          </Text>
        )}
        {error && !currentData && (
          <Notice
            tone="error"
            message={`The gains above use your earlier costs. ${getErrorMessage(
              error,
            )}`}
            action={{label: 'Retry', onPress: refetch}}
          />
        )}
      </Panel>
      <Text variant="footnote" color="textSecondary" style={styles.formula}>
        Gain = graded median − raw median − grading fee − shipping
      </Text>
    </Screen>
  );
}

type ComparisonProps = {
  comparison: GradeComparison;
  onRetry: () => void;
  onAddSales: () => void;
};

function Comparison({comparison, onRetry, onAddSales}: ComparisonProps) {
  const isUnavailable = comparison.sourceStatus === 'unavailable';
  const hasVerdict = comparison.verdict !== 'not_enough_sales';
  const medians = GRADES.map(grade => comparison[grade].medianCents ?? 0);
  return (
    <>
      {isUnavailable && (
        <SourceUnavailableNotice hasSales={hasVerdict} onRetry={onRetry} />
      )}
      {(hasVerdict || !isUnavailable) && (
        <Notice
          {...describeVerdict(comparison)}
          icon="scale-balance"
          action={
            medians.includes(0)
              ? {label: 'Add sales', onPress: onAddSales}
              : undefined
          }
        />
      )}
      {GRADES.map(grade => (
        <GradeOutcomePanel
          key={grade}
          grade={grade}
          outcome={comparison[grade]}
          highestMedianCents={Math.max(...medians)}
          isSourceUnavailable={isUnavailable}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  formula: {marginHorizontal: spacing.xs},
});
