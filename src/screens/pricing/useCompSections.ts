import {getErrorMessage} from '../../api/errors';
import type {
  CardComps,
  CompGrade,
  CompRecord,
  ExcludedSaleRecord,
} from '../../api/generated';
import {api} from '../../api/tags';
import {useConfirm, useSnackbar} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {formatCount, joinParts} from '../../utils/text';
import {EXCLUSION_LABELS, GRADE_LABELS, SALE_FORMAT_LABELS} from './labels';
import type {SaleSection} from './SaleList';
import {useCompChoice} from './useComps';

type Sale = CompRecord | ExcludedSaleRecord;

/** The counted, left-out and older sales of one grade, with their actions. */
export function useCompSections(
  comps: CardComps,
  grade: CompGrade,
): SaleSection[] {
  const isOnline = useIsOnline();
  const {haptics} = useDeviceServices();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const saveChoice = useCompChoice(comps.cardId);
  const [deleteAddedSale] = api.useDeleteAddedSaleMutation();
  const showError = (error: unknown) =>
    showSnackbar({message: getErrorMessage(error)});

  async function toggleSale(sale: Sale, isCounted: boolean) {
    haptics.trigger('selection');
    await saveChoice(sale.id, isCounted ? null : grade);
    const outcome = isCounted
      ? 'dropped'
      : `counted as ${grade === 'raw' ? 'raw' : GRADE_LABELS[grade]}`;
    showSnackbar({
      message: `${formatMoney(sale.soldPriceCents)} sale ${outcome}`,
      action: {
        label: 'Undo',
        onPress: () =>
          saveChoice(sale.id, isCounted ? grade : null).catch(showError),
      },
    });
  }

  async function removeSale(sale: Sale) {
    const isConfirmed = await confirm({
      title: 'Remove this sale?',
      message: `“${sale.title}” will no longer count for any of your cards.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAddedSale({saleId: sale.id}).unwrap();
    }
  }

  function buildRow(sale: Sale, isLeftOut: boolean) {
    return {
      id: sale.id,
      title: sale.title,
      priceCents: sale.soldPriceCents,
      details: joinParts([
        formatDate(sale.soldAt),
        sale.saleFormat && SALE_FORMAT_LABELS[sale.saleFormat],
        sale.source,
      ]),
      isLeftOut,
      disabled: !isOnline,
      onToggle:
        sale.soldAt >= comps.windowStart
          ? () => toggleSale(sale, !isLeftOut).catch(showError)
          : undefined,
      onRemove: sale.isRemovable
        ? () => removeSale(sale).catch(showError)
        : undefined,
    };
  }

  const countedRows = comps.comps
    .filter(sale => sale.grade === grade)
    .map(sale => ({
      ...buildRow(sale, false),
      chip: sale.isCountedBySeller
        ? {label: 'Counted by you', tone: 'primary' as const}
        : undefined,
    }));
  const leftOutRows = comps.excludedSales
    .filter(sale => (sale.matchedGrade ?? grade) === grade)
    .map(sale => ({
      ...buildRow(sale, true),
      chip: {
        label: sale.reason ? EXCLUSION_LABELS[sale.reason] : 'Dropped by you',
      },
    }));
  const olderRows = comps.olderComps
    .filter(sale => sale.grade === grade)
    .map(sale => buildRow(sale, false));

  return [
    {
      title: `Counted · ${formatCount(countedRows.length)}`,
      note: isOnline
        ? 'Tap a sale to drop it or count it.'
        : 'Go online to drop or count a sale.',
      rows: countedRows,
    },
    {title: `Left out · ${formatCount(leftOutRows.length)}`, rows: leftOutRows},
    {
      title: `Older · ${formatCount(olderRows.length)}`,
      note: 'Sold more than 90 days ago, so never counted.',
      rows: olderRows,
    },
  ];
}
