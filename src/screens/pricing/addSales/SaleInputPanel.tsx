import React, {useState} from 'react';
import {StyleSheet} from 'react-native';

import {
  FieldRow,
  MoneyField,
  Panel,
  PickerField,
  SegmentedControl,
  Text,
  TextField,
} from '../../../components';
import {useDeviceServices} from '../../../services/DeviceServicesContext';
import {DocumentTooLargeError} from '../../../services/errors';
import {useLayoutSize, useTheme} from '../../../theme';
import {toOptions} from '../../../utils/cardLabels';
import {formatFullDate} from '../../../utils/dates';
import {MAX_IMPORT_MEGABYTES, type SaleForm} from './useSaleInput';

const KIND_OPTIONS = toOptions({
  text: 'Paste',
  file: 'CSV file',
  typed: 'Type one',
});
const MAX_TITLE_LENGTH = 200;

export function SaleInputPanel({form}: {form: SaleForm}) {
  const {kind} = form.input;
  return (
    <Panel>
      <SegmentedControl
        label="How to add sales"
        options={KIND_OPTIONS}
        value={kind}
        onChange={nextKind => form.changeInput({kind: nextKind})}
      />
      {kind === 'text' && <PageFields {...form} />}
      {kind === 'file' && <FileFields {...form} />}
      {kind === 'typed' && <TypedSaleFields {...form} />}
    </Panel>
  );
}

function PageFields({input, errors, changeInput}: SaleForm) {
  const {isShort} = useLayoutSize();
  return (
    <>
      <TextField
        label="Page text"
        placeholder="Paste a page of sold results"
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        value={input.pageText}
        error={errors.pageText}
        onChangeText={pageText => changeInput({pageText})}
        inputStyle={isShort ? styles.shortPageText : styles.pageText}
      />
      {!errors.pageText && (
        <Hint>
          On an eBay or 130point results page, select all and copy. We pick out
          the sales and ignore the rest.
        </Hint>
      )}
    </>
  );
}

function FileFields({input, errors, changeInput, showError}: SaleForm) {
  const {documents} = useDeviceServices();

  async function pickDocument() {
    try {
      const document = await documents.pickTextDocument(
        MAX_IMPORT_MEGABYTES * 1_000_000,
      );
      if (document) {
        changeInput({document});
      }
    } catch (error) {
      showError(
        error instanceof DocumentTooLargeError
          ? `This file is over ${MAX_IMPORT_MEGABYTES} MB. Split it, and add each part.`
          : 'Couldn’t read this file. Save it as CSV, then try again.',
      );
    }
  }

  return (
    <>
      <PickerField
        label="File"
        placeholder="Choose a file"
        value={input.document?.fileName}
        error={errors.document}
        onPress={pickDocument}
      />
      <Hint>
        eBay’s orders report, or any table with title, price and date columns,
        up to {MAX_IMPORT_MEGABYTES} MB. Buyer details are never stored.
      </Hint>
    </>
  );
}

function TypedSaleFields({input, errors, changeInput}: SaleForm) {
  const {DatePicker} = useDeviceServices();
  const {isDark} = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <TextField
        label="Listing title"
        multiline
        submitBehavior="blurAndSubmit"
        autoCorrect={false}
        maxLength={MAX_TITLE_LENGTH}
        value={input.title}
        error={errors.title}
        onChangeText={title => changeInput({title})}
      />
      <FieldRow hasWideFields>
        <MoneyField
          label="Sold for"
          value={input.priceText}
          error={errors.priceText}
          onChangeText={priceText => changeInput({priceText})}
        />
        <PickerField
          label="Sold on"
          value={formatFullDate(input.soldOn)}
          onPress={() => setIsPickerVisible(true)}
        />
      </FieldRow>
      <Hint>
        Leave shipping out of the price. For a graded sale, put PSA 9 or PSA 10
        in the title.
      </Hint>
      <DatePicker
        isVisible={isPickerVisible}
        isDark={isDark}
        date={input.soldOn}
        maximumDate={new Date()}
        onCancel={() => setIsPickerVisible(false)}
        onConfirm={soldOn => {
          setIsPickerVisible(false);
          changeInput({soldOn});
        }}
      />
    </>
  );
}

function Hint({children}: {children: React.ReactNode}) {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  pageText: {height: 120},
  shortPageText: {height: 64},
});
