import {usePreventRemove} from '@react-navigation/native';
import React, {useEffect} from 'react';
import {Keyboard} from 'react-native';

import {getErrorCode, getErrorMessage} from '../../../api/errors';
import type {DateOrder} from '../../../api/generated';
import {api} from '../../../api/tags';
import {
  Button,
  Dialog,
  Icon,
  IconRow,
  Notice,
  RowGroup,
  Screen,
  useConfirm,
  useSnackbar,
} from '../../../components';
import {useCards} from '../../../hooks/useCards';
import {useIsOnline} from '../../../hooks/useIsOnline';
import type {RootScreenProps} from '../../../navigation/types';
import {buildTitle} from '../../../utils/draftRules';
import {pluralize} from '../../../utils/text';
import {CardHeading} from '../CardHeading';
import {useSoldSearch} from '../useSoldSearch';
import {EarlierImports} from './EarlierImports';
import {ImportPreview} from './ImportPreview';
import {SaleInputPanel} from './SaleInputPanel';
import {useSaleInput} from './useSaleInput';

function isAmbiguousDateError(error: unknown): boolean {
  return getErrorCode(error) === 'import_ambiguous_dates';
}

export function AddSalesScreen({
  navigation,
  route,
}: RootScreenProps<'AddSales'>) {
  const cardId = route.params?.cardId;
  const card = useCards(cardId ? [cardId] : []).cards.at(0);
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const openSoldSearch = useSoldSearch();
  const form = useSaleInput(card ? buildTitle(card) : '');
  const [previewImport, previewResult] = api.usePreviewSaleImportMutation();
  const [saveImport, saveResult] = api.useSaveSaleImportMutation();
  const {data: preview, originalArgs: previewedArgs} = previewResult;
  const savedImport = saveResult.data;

  function closePreview() {
    previewResult.reset();
    saveResult.reset();
  }

  const hasUnsavedWork = preview !== undefined || form.hasUnsavedText;
  usePreventRemove(hasUnsavedWork && !savedImport, async ({data}) => {
    if (preview) {
      closePreview();
      return;
    }
    const isConfirmed = await confirm({
      title: 'Leave without adding?',
      message: 'What you pasted or typed will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (savedImport) {
      const sales = pluralize(savedImport.addedCount, 'sale');
      showSnackbar({message: `${sales} added`});
      navigation.goBack();
    }
  }, [navigation, savedImport, showSnackbar]);

  async function requestPreview(dateOrder?: DateOrder) {
    const content = form.validateInput();
    if (!content) {
      return;
    }
    Keyboard.dismiss();
    const {error} = await previewImport({
      saleImportRequest: {
        cardId,
        content: content.kind === 'typed' ? content : {...content, dateOrder},
      },
    });
    if (error && !isAmbiguousDateError(error)) {
      form.showError(getErrorMessage(error));
    }
  }

  if (preview && previewedArgs) {
    return (
      <Screen
        title="Check sales"
        isScrollable={false}
        footer={
          <>
            {saveResult.error && (
              <Notice
                tone="error"
                message={getErrorMessage(saveResult.error)}
              />
            )}
            {preview.newCount > 0 ? (
              <Button
                label={
                  isOnline
                    ? `Add ${pluralize(preview.newCount, 'sale')}`
                    : 'Go online to add sales'
                }
                disabled={!isOnline}
                isLoading={saveResult.isLoading}
                onPress={() => saveImport(previewedArgs)}
              />
            ) : (
              <Button
                label="Try other sales"
                variant="secondary"
                onPress={closePreview}
              />
            )}
          </>
        }>
        <ImportPreview preview={preview} />
      </Screen>
    );
  }

  return (
    <Screen
      title="Add sales"
      footer={
        <Button
          label={isOnline ? 'Preview' : 'Go online to preview'}
          disabled={!isOnline}
          isLoading={previewResult.isLoading}
          onPress={() => requestPreview()}
        />
      }>
      {card && <CardHeading card={card} />}
      <RowGroup>
        <IconRow
          icon="magnify"
          title="Find sold listings"
          subtitle="Opens eBay in your browser"
          trailing={<Icon name="open-in-new" size={20} color="outline" />}
          onPress={() => openSoldSearch(card)}
        />
      </RowGroup>
      <SaleInputPanel form={form} />
      <EarlierImports />
      <Dialog
        isVisible={isAmbiguousDateError(previewResult.error)}
        title="Month or day first?"
        message={getErrorMessage(previewResult.error)}
        onDismiss={previewResult.reset}
        actions={[
          {
            label: 'Month first (12/31)',
            variant: 'secondary',
            onPress: () => requestPreview('month_first'),
          },
          {
            label: 'Day first (31/12)',
            variant: 'secondary',
            onPress: () => requestPreview('day_first'),
          },
          {label: 'Cancel', variant: 'text', onPress: previewResult.reset},
        ]}
      />
    </Screen>
  );
}
