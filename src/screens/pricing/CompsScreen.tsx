import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import type {CardComps, CompGrade} from '../../api/generated';
import {
  Button,
  EmptyState,
  HeaderAction,
  IconButton,
  LoadError,
  Notice,
  Screen,
  SegmentedControl,
  useSnackbar,
} from '../../components';
import {useCardActions} from '../../hooks/useCardActions';
import {useCard} from '../../hooks/useCards';
import type {RootScreenProps} from '../../navigation/types';
import {isCardEditable} from '../../store/cardView';
import {spacing, useLayoutSize} from '../../theme';
import {toOptions} from '../../utils/cardLabels';
import {formatMoney} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {CompsOverview} from './CompsOverview';
import {GRADE_LABELS} from './labels';
import {SaleList} from './SaleList';
import {
  SOURCE_UNAVAILABLE,
  SourceUnavailableNotice,
} from './SourceUnavailableNotice';
import {CompsSkeleton} from './skeletons';
import {useComps} from './useComps';
import {useCompSections} from './useCompSections';
import {useSoldSearch} from './useSoldSearch';

export function CompsScreen({navigation, route}: RootScreenProps<'Comps'>) {
  const {cardId} = route.params;
  const {card} = useCard(cardId);
  const {comps, isOutdated, error, refetch} = useComps(cardId);
  const {editCard} = useCardActions();
  const {isLargeText} = useLayoutSize();
  const showSnackbar = useSnackbar();
  const openSoldSearch = useSoldSearch();
  const [chosenGrade, setChosenGrade] = useState<CompGrade>();

  const grade = chosenGrade ?? comps?.pricingGrade ?? 'raw';
  const format = route.params.format ?? card?.format ?? 'fixed';
  const canUsePrice =
    card !== undefined &&
    isCardEditable(card) &&
    !isOutdated &&
    grade === comps?.pricingGrade;
  const priceCents = canUsePrice ? comps.suggestedPriceCents[format] : null;
  const openAddSales = () => navigation.navigate('AddSales', {cardId});

  async function applyPrice(chosenPriceCents: number) {
    const {routes, index} = navigation.getState();
    if (routes[index - 1]?.name === 'CardDetail') {
      navigation.popTo('CardDetail', {cardId, chosenPriceCents}, {merge: true});
    } else {
      await editCard(cardId, {priceCents: chosenPriceCents});
      navigation.goBack();
    }
  }

  const footer =
    priceCents === null ? (
      <Button
        label="Find sold listings"
        icon="open-in-new"
        variant="secondary"
        onPress={() => openSoldSearch(card, chosenGrade)}
      />
    ) : (
      <Button
        label={`${format === 'auction' ? 'Start at' : 'Use'} ${formatMoney(
          priceCents,
        )}`}
        onPress={() =>
          applyPrice(priceCents).catch(saveError =>
            showSnackbar({message: getErrorMessage(saveError)}),
          )
        }
      />
    );

  return (
    <Screen
      title="Sold comps"
      isScrollable={!comps}
      headerRight={
        isLargeText ? (
          <IconButton
            icon="plus"
            label="Add sales"
            color="primary"
            onPress={openAddSales}
          />
        ) : (
          <HeaderAction label="Add sales" onPress={openAddSales} />
        )
      }
      footer={comps && card && footer}>
      {comps && (
        <GradeSales
          comps={comps}
          grade={grade}
          onChangeGrade={setChosenGrade}
          onAddSales={openAddSales}
          onRetry={refetch}
        />
      )}
      {!comps &&
        (error ? (
          <LoadError
            title="Couldn’t load sold prices"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <CompsSkeleton />
        ))}
    </Screen>
  );
}

type GradeSalesProps = {
  comps: CardComps;
  grade: CompGrade;
  onChangeGrade: (grade: CompGrade) => void;
  onAddSales: () => void;
  onRetry: () => void;
};

function GradeSales({
  comps,
  grade,
  onChangeGrade,
  onAddSales,
  onRetry,
}: GradeSalesProps) {
  const sections = useCompSections(comps, grade);
  const summary = comps.summaries[grade];
  const isUnavailable = comps.sourceStatus === 'unavailable';
  const gradeOptions = toOptions(GRADE_LABELS).map(({value, label}) => {
    const saleCount = comps.summaries[value]?.saleCount ?? 0;
    const isUnknown = isUnavailable && saleCount === 0;
    return {
      value,
      // With the usual separator, "PSA 9 · 5" would read as the grade 9.5.
      label: isUnknown ? label : `${label} (${formatCount(saleCount)})`,
    };
  });

  const header = (
    <>
      <View style={!summary && styles.aboveEmptyState}>
        <SegmentedControl
          label="Grade"
          options={gradeOptions}
          value={grade}
          onChange={onChangeGrade}
        />
      </View>
      {comps.pricingGrade === null && (
        <Notice message="Your card is in another grade, so these sales are only a guide." />
      )}
      {isUnavailable && summary && (
        <SourceUnavailableNotice hasSales onRetry={onRetry} />
      )}
      {isUnavailable && !summary && (
        <EmptyState
          {...SOURCE_UNAVAILABLE}
          action={{label: 'Retry', onPress: onRetry}}
        />
      )}
      {summary && (
        <CompsOverview comps={comps} grade={grade} summary={summary} />
      )}
      {!summary && !isUnavailable && (
        <EmptyState
          icon="chart-scatter-plot"
          title={
            comps.sourceStatus === 'not_configured'
              ? 'No recent sales added yet'
              : 'No sales in the last 90 days'
          }
          message={
            comps.isIdentified
              ? 'Find this card’s sold listings on eBay, then paste them here.'
              : 'Save the card’s player and set first, so we know what to look for.'
          }
          action={{label: 'Add sales', onPress: onAddSales}}
        />
      )}
    </>
  );
  return <SaleList header={header} sections={sections} />;
}

const styles = StyleSheet.create({aboveEmptyState: {marginBottom: spacing.md}});
