import React, {useState} from 'react';

import {getErrorMessage} from '../../../api/errors';
import type {SaleImportRecord} from '../../../api/generated';
import {api} from '../../../api/tags';
import {
  Button,
  RowGroup,
  SectionLabel,
  useConfirm,
  useSnackbar,
} from '../../../components';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {formatDate} from '../../../utils/dates';
import {joinParts, pluralize} from '../../../utils/text';
import {SaleRow} from '../SaleRow';

const PAGE_SIZE = 10;

/** One page of the seller's imports, followed on request by the next. */
export function EarlierImports({cursor}: {cursor?: string}) {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const {data: page} = api.useListSaleImportsQuery({cursor, limit: PAGE_SIZE});
  const [deleteSaleImport] = api.useDeleteSaleImportMutation();
  const [isNextPageVisible, setIsNextPageVisible] = useState(false);

  async function removeImport({id, saleCount}: SaleImportRecord) {
    const isConfirmed = await confirm({
      title: `Remove ${pluralize(saleCount, 'sale')}?`,
      message:
        'Suggested prices will be worked out again. Prices you typed or saved don’t change.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSaleImport({importId: id})
        .unwrap()
        .catch(error => showSnackbar({message: getErrorMessage(error)}));
    }
  }

  if (!page?.imports.length) {
    return null;
  }
  return (
    <>
      {!cursor && <SectionLabel>Added earlier</SectionLabel>}
      <RowGroup>
        {page.imports.map(record => (
          <SaleRow
            key={record.id}
            title={record.firstTitle}
            details={joinParts([
              pluralize(record.saleCount, 'sale'),
              record.source,
              formatDate(record.createdAt),
            ])}
            disabled={!isOnline}
            onRemove={() => removeImport(record)}
          />
        ))}
      </RowGroup>
      {page.nextCursor &&
        (isNextPageVisible ? (
          <EarlierImports cursor={page.nextCursor} />
        ) : (
          <Button
            label="Show more"
            variant="text"
            disabled={!isOnline}
            onPress={() => setIsNextPageVisible(true)}
          />
        ))}
    </>
  );
}
